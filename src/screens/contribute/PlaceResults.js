import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SkeletonList } from '../../components/SkeletonList';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { getErrorMessage } from '../../utils/errors';
import { formatDistance } from '../../utils/format';
import { getVenueIcon, getVenueTypeLabel } from '../../utils/venueOptions';

/**
 * Venues or map points to pick from, with the states of their query.
 * @param {object} props
 * @param {object[]} [props.places]
 * @param {{error: ?Error, isFetching: boolean, refetch: () => void}} props.query
 * @param {string} props.emptyMessage
 * @param {(place: object) => void} props.onSelect
 */
export function PlaceResults({
  title,
  places = [],
  query: { error, isFetching, refetch },
  emptyMessage,
  onSelect,
}) {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  if (places.length === 0) {
    if (isFetching) return <SkeletonList count={4} />;
    if (error) return <ErrorState message={getErrorMessage(error, t)} onRetry={refetch} />;
    return (
      <EmptyState
        icon="map-search-outline"
        title={origin ? t('contribute.search.emptyTitle') : t('discover.empty.noOriginTitle')}
        message={origin ? emptyMessage : t('contribute.search.noArea')}
      />
    );
  }
  return (
    <RowGroup title={title}>
      {places.map((place) => (
        <ListRow
          key={place.id ?? place.osmId}
          icon={place.venueId ? 'check' : getVenueIcon(place)}
          tone={place.venueId ? 'brown' : 'green'}
          title={place.name}
          subtitle={
            place.venueId
              ? t('contribute.search.alreadyAdded')
              : [getVenueTypeLabel(place, t), place.address].filter(Boolean).join(' · ')
          }
          value={'distanceMeters' in place ? formatDistance(place.distanceMeters) : undefined}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}
