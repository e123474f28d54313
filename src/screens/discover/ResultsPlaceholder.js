import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '../../components/SkeletonList';
import { useLocationStore } from '../../stores/location';
import { getErrorMessage } from '../../utils/errors';

import { NoVenuesMessage } from './NoVenuesMessage';
import { SheetMessage } from './SheetMessage';

/** What the list shows in place of venues. */
export function ResultsPlaceholder({ origin, filters, results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocating = useLocationStore(({ status }) => ['unknown', 'locating'].includes(status));

  if (!origin && !isLocating) {
    return (
      <SheetMessage
        icon="map-search-outline"
        title={t('discover.empty.noOriginTitle')}
        message={t('discover.empty.noOriginMessage')}
        actions={[
          {
            icon: 'magnify',
            label: t('discover.empty.choosePlace'),
            onPress: () => navigation.navigate('PlacePicker'),
          },
        ]}
      />
    );
  }
  if (results.venues) return <NoVenuesMessage filters={filters} />;
  if (!results.error) return <SkeletonList />;
  return (
    <SheetMessage
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(results.error, t)}
      actions={[{ icon: 'refresh', label: t('common.retry'), onPress: () => results.refetch() }]}
    />
  );
}
