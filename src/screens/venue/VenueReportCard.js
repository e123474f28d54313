import { useTranslation } from 'react-i18next';

import { ReportCard } from '../../components/venue/ReportCard';
import { useUser } from '../../hooks/account';

/** A report in a venue's list, which names the signed-in user's own reports as theirs. */
export function VenueReportCard({ report, onOptionsPress }) {
  const { t } = useTranslation();
  const isOwnReport = useUser()?.id === report.userId;
  return (
    <ReportCard
      report={report}
      title={isOwnReport ? t('venue.reports.ownAuthor') : undefined}
      onOptionsPress={onOptionsPress}
    />
  );
}
