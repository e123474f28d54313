import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useRecentSearchesStore } from '../../stores/recentSearches';

/** @param {{searches: import('../../stores/recentSearches').RecentSearch[], onSelect: Function}} props */
export function RecentSearches({ searches, onSelect }) {
  const { t } = useTranslation();
  const addSearch = useRecentSearchesStore((state) => state.addSearch);

  function handlePress(search) {
    addSearch(search);
    onSelect(search);
  }

  return (
    <RowGroup title={t('discover.search.recent')}>
      {searches.map((search) => (
        <ListRow
          key={search.key}
          title={search.title}
          subtitle={search.subtitle}
          icon={search.place ? 'map-marker-outline' : 'silverware-fork-knife'}
          tone={search.place ? 'brown' : 'green'}
          onPress={() => handlePress(search)}
        />
      ))}
    </RowGroup>
  );
}
