import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { PlaceSearch } from '../../components/PlaceSearch';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocationStore } from '../../stores/location';
import { useRecentSearchesStore } from '../../stores/recentSearches';

import { RecentSearches } from './RecentSearches';
import { useDeviceOrigin } from './useDeviceOrigin';

export function PlacePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const selectPlace = useLocationStore((state) => state.selectPlace);
  const searches = useRecentSearchesStore((state) => state.searches);
  const recentPlaces = searches.filter((search) => search.place);
  const { problem, requiresSettings, switchToDevice, openSettings } = useDeviceOrigin();

  async function selectDevicePosition() {
    if (await switchToDevice()) navigation.goBack();
  }

  function selectRecentPlace({ place }) {
    selectPlace(place);
    navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader leading="close" title={t('discover.places.title')} />}>
      <PlaceSearch autoFocus onSelect={() => navigation.goBack()}>
        <RowGroup>
          <ListRow
            icon="crosshairs-gps"
            tone="green"
            title={t('discover.location.use')}
            subtitle={problem?.hint}
            onPress={requiresSettings ? openSettings : selectDevicePosition}
          />
        </RowGroup>
        {recentPlaces.length > 0 && (
          <RecentSearches searches={recentPlaces} onSelect={selectRecentPlace} />
        )}
      </PlaceSearch>
    </Screen>
  );
}
