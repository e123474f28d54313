import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmissions } from '../../hooks/submissions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatTimestamp } from '../../utils/format';
import { Banner } from '../Banner';

/**
 * Says that the content is a stored copy, and how old it is. It renders nothing while online,
 * unless `hasRefreshFailed`.
 * @param {object} props
 * @param {number | null} [props.updatedAt]
 * @param {boolean} [props.hasRefreshFailed]
 * @param {() => void} [props.onRetry] Makes the banner of a failed refresh a button.
 * @param {boolean} [props.hideQueue] Omits the count of queued submissions and its link.
 */
export function OfflineBanner({
  updatedAt,
  hasRefreshFailed = false,
  hideQueue = false,
  onRetry,
  style,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queuedCount = useSubmissions().length;
  const canRetry = isOnline && Boolean(onRetry);
  const isQueueVisible = queuedCount > 0 && !hideQueue && !canRetry;
  if (isOnline && !hasRefreshFailed) return null;

  const details = [
    updatedAt && t('queue.lastUpdated', { timestamp: formatTimestamp(updatedAt) }),
    isQueueVisible && t('queue.queuedCount', { count: queuedCount }),
    canRetry && t('common.retry'),
  ];
  const openQueue = isQueueVisible ? () => navigation.navigate('Queue') : undefined;
  return (
    <Banner
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={isOnline ? t('queue.refreshFailed') : t('queue.offline')}
      message={details.filter(Boolean).join(' · ')}
      onPress={canRetry ? () => onRetry() : openQueue}
      style={style}
    />
  );
}
