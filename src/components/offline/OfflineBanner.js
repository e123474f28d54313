import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmissions } from '../../hooks/submissions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatTimestamp } from '../../utils/format';
import { Banner } from '../Banner';

/**
 * Says that the content is a stored copy, and how old it is. It renders nothing while online,
 * unless `hasRefreshFailed`.
 * @param {{updatedAt?: number | null, hasRefreshFailed?: boolean, style?: object}} props
 */
export function OfflineBanner({ updatedAt, hasRefreshFailed = false, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queuedCount = useSubmissions().length;
  if (isOnline && !hasRefreshFailed) return null;

  const details = [
    updatedAt && t('queue.lastUpdated', { timestamp: formatTimestamp(updatedAt) }),
    queuedCount > 0 && t('queue.queuedCount', { count: queuedCount }),
  ];
  return (
    <Banner
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={isOnline ? t('queue.refreshFailed') : t('queue.offline')}
      message={details.filter(Boolean).join(' · ')}
      onPress={queuedCount > 0 ? () => navigation.navigate('Queue') : undefined}
      style={style}
    />
  );
}
