import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { PlaceList } from '../../components/PlaceList';
import { RowGroup } from '../../components/RowGroup';
import { SkeletonList } from '../../components/SkeletonList';
import { VenueCard } from '../../components/venue/VenueCard';
import { getErrorMessage } from '../../utils/errors';

import { NoSearchResults } from './NoSearchResults';
import { SectionTitle } from './SectionTitle';

const MAX_PLACES_BESIDE_VENUES = 3;
/** More venues than this would push a place that was named in full out of view. */
const MAX_VENUES_ABOVE_NAMED_PLACE = 2;

/** @param {{search: ReturnType<typeof import('./useCombinedSearch').useCombinedSearch>}} props */
export function SearchResults({ search, onFilterPress, onPlacePress, onVenuePress }) {
  const { t } = useTranslation();
  const [showsHiddenVenues, setShowsHiddenVenues] = useState(false);
  const { venues, hiddenVenues, cachedVenues, places, filterSuggestions } = search;
  const { isPlaceQuery, isSettled, error, retry } = search;
  const hasVenues = venues.length + hiddenVenues.length + cachedVenues.length > 0;

  if (!hasVenues && places.length + filterSuggestions.length === 0) {
    if (!isSettled) return <SkeletonList />;
    if (error) return <ErrorState message={getErrorMessage(error, t)} onRetry={retry} />;
    return <NoSearchResults query={search.query} hasOrigin={search.hasOrigin} />;
  }

  const renderVenueGroup = (title, groupVenues) =>
    groupVenues.length > 0 && (
      <>
        <SectionTitle>{title}</SectionTitle>
        {groupVenues.map((venue) => (
          <VenueCard key={venue.id} venue={venue} onPress={() => onVenuePress(venue)} />
        ))}
      </>
    );

  const showsPlacesFirst =
    isPlaceQuery && (!search.isVenueQuery || venues.length > MAX_VENUES_ABOVE_NAMED_PLACE);
  const placeGroup = places.length > 0 && (
    <PlaceList
      title={t('discover.search.places')}
      places={hasVenues ? places.slice(0, MAX_PLACES_BESIDE_VENUES) : places}
      onSelect={onPlacePress}
    />
  );

  return (
    <>
      {error && (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          message={t('discover.search.partialFailure')}
          onPress={retry}
        />
      )}
      {filterSuggestions.length > 0 && (
        <RowGroup title={t('discover.search.filters')}>
          {filterSuggestions.map((suggestion) => (
            <ListRow
              key={suggestion.value}
              icon="silverware-fork-knife"
              tone="green"
              title={suggestion.label}
              onPress={() => onFilterPress(suggestion)}
            />
          ))}
        </RowGroup>
      )}
      {showsPlacesFirst && placeGroup}
      {renderVenueGroup(t('discover.search.venues'), venues)}
      {renderVenueGroup(t('discover.search.cachedVenues'), cachedVenues)}
      {cachedVenues.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('discover.search.cachedVenuesNote')}
        </AppText>
      )}
      {showsHiddenVenues && renderVenueGroup(t('discover.search.outsideFilters'), hiddenVenues)}
      {!showsHiddenVenues && hiddenVenues.length > 0 && (
        <Banner
          icon="filter-variant"
          title={t('discover.search.hiddenMatches', { count: hiddenVenues.length })}
          onPress={() => setShowsHiddenVenues(true)}
        />
      )}
      {!showsPlacesFirst && placeGroup}
    </>
  );
}
