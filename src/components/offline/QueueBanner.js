import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmissions } from '../../hooks/submissions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../Banner';

/** Links to the queue while it has entries. Offline, OfflineBanner already counts the waiting ones. */
export function QueueBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const submissions = useSubmissions();
  const refusedCount = submissions.filter(({ refusal }) => refusal).length;
  if (refusedCount === 0 && (submissions.length === 0 || !isOnline)) return null;

  const content =
    refusedCount > 0
      ? {
          icon: 'alert-circle-outline',
          tone: 'danger',
          title: t('queue.refusedCount', { count: refusedCount }),
        }
      : { icon: 'clock-outline', title: t('queue.queuedCount', { count: submissions.length }) };
  return <Banner {...content} onPress={() => navigation.navigate('Queue')} style={style} />;
}
