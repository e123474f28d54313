import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { Toggle } from '../../components/Toggle';
import { setKeptOffline, useIsKeptOffline, useSavedVenueDownload } from '../../hooks/savedVenues';
import { useIsSupporter } from '../../hooks/supporter';
import { useCacheStatus } from '../../offline/persistedCache';
import { OFFLINE_REPORT_LIMIT } from '../../offline/savedVenues';
import { showErrorToast } from '../../utils/errors';

export function KeepOfflineCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupporter = useIsSupporter();
  const isKeptOffline = useIsKeptOffline();
  const isStorageFull = useCacheStatus((status) => status.isFull);
  const { isPending, isError } = useSavedVenueDownload();

  function describeStatus() {
    if (!isSupporter) return t('saved.keepOffline.offer', { limit: OFFLINE_REPORT_LIMIT });
    if (!isKeptOffline) return t('saved.keepOffline.off', { limit: OFFLINE_REPORT_LIMIT });
    if (isError) return t('saved.keepOffline.waiting');
    if (isPending) return t('saved.keepOffline.downloading');
    return isStorageFull ? t('saved.keepOffline.partial') : t('saved.keepOffline.ready');
  }

  function handleChange(value) {
    // A free user's choice takes effect once they subscribe.
    setKeptOffline(value).catch(showErrorToast);
    if (!isSupporter) navigation.navigate('Supporter', { reason: 'keep_offline' });
  }

  return (
    <>
      <RowGroup title={t('saved.keepOffline.heading')}>
        <Toggle
          icon="cloud-download-outline"
          tone="green"
          label={t('saved.keepOffline.title')}
          subtitle={describeStatus()}
          value={isKeptOffline}
          onValueChange={handleChange}
        />
      </RowGroup>
      {isStorageFull && (
        <Banner
          tone="warning"
          icon="database-alert-outline"
          title={t('saved.storageFull.title')}
          message={t('saved.storageFull.message')}
        />
      )}
    </>
  );
}
