import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useQueuedReports } from '../../hooks/submissions';
import { Banner } from '../Banner';

/** Shows the user's unsent reports of a venue, which do not count towards its guidance yet. */
export function QueuedReportNotice({ venueId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reports = useQueuedReports(venueId);
  if (reports.length === 0) return null;

  const refusedCount = reports.filter(({ refusal }) => refusal).length;
  const content =
    refusedCount > 0
      ? {
          icon: 'alert-circle-outline',
          tone: 'danger',
          title: t('queue.notice.refusedTitle', { count: refusedCount }),
          message: t('queue.notice.refusedMessage'),
        }
      : {
          icon: 'clock-outline',
          title: t('queue.notice.title', { count: reports.length }),
          message: t('queue.notice.message'),
        };
  return <Banner {...content} onPress={() => navigation.navigate('Queue')} style={style} />;
}
