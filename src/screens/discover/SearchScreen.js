import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useSelectPlace } from '../../hooks/useSelectPlace';
import { useFiltersStore } from '../../stores/filters';
import { useLocationStore } from '../../stores/location';
import { useRecentSearchesStore } from '../../stores/recentSearches';
import { useStyles } from '../../theme';

import { FilterButton } from './FilterButton';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';
import { useCombinedSearch } from './useCombinedSearch';

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectPlace = useSelectPlace();
  const { searches, addSearch, clearSearches } = useRecentSearchesStore();
  const { filters, updateFilters } = useFiltersStore();
  const [text, setText] = useState('');
  const search = useCombinedSearch(text);

  function handleFilterPress({ name, value }) {
    // A venue must meet every diet, so the chosen ones stay. A cuisine or a meal replaces the others.
    const keptValues = name === 'diet' ? filters.diet : [];
    updateFilters({ [name]: [...new Set([...keptValues, value])].sort() });
    navigation.goBack();
  }

  function handlePlacePress(place) {
    selectPlace(place);
    navigation.goBack();
  }

  function handleVenuePress({ id, name, address }) {
    addSearch({ key: id, title: name, subtitle: address, venueId: id });
    navigation.navigate('VenueDetail', { venueId: id });
  }

  function handleRecentPress({ place, venueId }) {
    if (place) {
      useLocationStore.getState().selectPlace(place);
      navigation.goBack();
    } else {
      navigation.navigate('VenueDetail', { venueId });
    }
  }

  function handleSubmit() {
    if (search.isSettled && search.isPlaceQuery && !search.isVenueQuery) {
      handlePlacePress(search.places[0]);
    }
  }

  function renderContent() {
    if (text.trim() !== '') {
      return (
        <SearchResults
          search={search}
          onFilterPress={handleFilterPress}
          onPlacePress={handlePlacePress}
          onVenuePress={handleVenuePress}
        />
      );
    }
    if (searches.length === 0) {
      return (
        <EmptyState
          icon="map-search-outline"
          title={t('discover.search.introTitle')}
          message={t('discover.search.introMessage')}
          style={styles.intro}
        />
      );
    }
    return (
      <>
        <RecentSearches searches={searches} onSelect={handleRecentPress} />
        <Button
          variant="text"
          size="small"
          label={t('discover.search.clearRecent')}
          onPress={clearSearches}
        />
      </>
    );
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <SearchField
        autoFocus
        hideLabel
        icon={null}
        label={t('discover.search.label')}
        placeholder={t('discover.search.placeholder')}
        value={text}
        style={styles.field}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <FilterButton />
    </View>
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.ms,
      paddingBottom: spacing.sm,
    },
    field: { flex: 1 },
    intro: { flexGrow: 0, marginTop: spacing.xl },
  });
