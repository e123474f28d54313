import { useTranslation } from 'react-i18next';

import { useReport } from '../../hooks/reports';

import { EditReportForm } from './EditReportForm';
import { PendingFormScreen } from './PendingFormScreen';
import { SubmitReportForm } from './SubmitReportForm';
import { useFirstValue } from './useFirstValue';

/**
 * Params: `venueName` with `venueId` or `queuedVenueKey`; `prefill` (answers); and `reportId` or
 * `submissionKey` to edit a published or a queued report.
 */
export function AddExperienceScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const reportQuery = useReport(params.reportId);
  const report = useFirstValue(reportQuery.data);

  if (!params.reportId) return <SubmitReportForm navigation={navigation} params={params} />;
  if (!report)
    return <PendingFormScreen title={t('contribute.report.editTitle')} query={reportQuery} />;
  return <EditReportForm navigation={navigation} report={report} params={params} />;
}
