import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '../../components/SkeletonList';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useVenueSearch } from '../../hooks/useVenueSearch';
import { useFiltersStore } from '../../stores/filters';
import { countAttributeFilters, getWiderRadius, NO_ATTRIBUTE_FILTERS } from '../../utils/filters';
import { formatDistance } from '../../utils/format';

import { SheetMessage } from './SheetMessage';

/** Tells an area without venues from one whose venues the filters exclude. */
export function NoVenuesMessage({ filters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const updateFilters = useFiltersStore((state) => state.updateFilters);
  const hasFilters = countAttributeFilters(filters) > 0;
  const unfilteredSearch = useVenueSearch({
    filters: { ...filters, ...NO_ATTRIBUTE_FILTERS },
    limit: 1,
    enabled: hasFilters,
  });
  if (hasFilters && (unfilteredSearch.isPending || unfilteredSearch.isPlaceholderData)) {
    return <SkeletonList />;
  }

  const distance = formatDistance(filters.radius * 1000);
  const widerRadius = getWiderRadius(filters.radius);
  const widenAction = widerRadius && {
    label: t('discover.empty.widenRadius', { distance: formatDistance(widerRadius * 1000) }),
    onPress: () => updateFilters({ radius: widerRadius }),
  };

  // Only a successful unfiltered search shows that the area itself is empty.
  if (hasFilters && unfilteredSearch.data?.items.length !== 0) {
    const clearAction = {
      icon: 'filter-remove-outline',
      label: t('discover.empty.clearFilters'),
      onPress: () => updateFilters(NO_ATTRIBUTE_FILTERS),
    };
    return (
      <SheetMessage
        icon="filter-variant"
        tone="brown"
        title={t('discover.empty.filteredTitle')}
        message={t('discover.empty.filteredMessage', { distance })}
        actions={[clearAction, widenAction].filter(Boolean)}
      />
    );
  }

  const addAction = {
    icon: 'plus',
    label: t('discover.empty.addVenue'),
    onPress: () => requireSignIn(() => navigation.navigate('AddVenue')),
  };
  return (
    <SheetMessage
      icon="storefront-plus-outline"
      title={t('discover.empty.noVenuesTitle')}
      message={t('discover.empty.noVenuesMessage', { distance })}
      actions={[addAction, widenAction].filter(Boolean)}
    />
  );
}
