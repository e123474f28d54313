import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { PageTitle } from '../../components/PageTitle';
import { useUpdateReport } from '../../hooks/reports';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';

import { FormScreen } from './FormScreen';
import { LeaveDialog } from './LeaveDialog';
import { ReportFields } from './ReportFields';
import { toReportFields, toReportValues } from './reportValues';
import { useContributionForm } from './useContributionForm';
import { useLeaveGuard } from './useLeaveGuard';

/** Edits a published report. `prefill` holds the answers of a second report for the same date. */
export function EditReportForm({ navigation, report, params: { venueName, prefill } }) {
  const { t } = useTranslation();
  const { mutateAsync: updateReport } = useUpdateReport();
  const form = useContributionForm({
    defaultValues: toReportValues({ ...report, ...prefill }),
    mode: 'onChange',
    onSubmit: saveReport,
  });
  const guard = useLeaveGuard(form.isDirty || Boolean(prefill));

  async function saveReport(values) {
    await updateReport({ id: report.id, ...toReportFields(values) });
    playSuccessHaptic();
    showToast({ message: t('contribute.report.saved') });
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('contribute.report.editTitle')}
      submitLabel={t('contribute.report.save')}
    >
      <PageTitle overline={venueName} title={t('contribute.report.heading')} />
      {prefill && <Banner message={t('contribute.duplicateReport.merged')} />}
      <ReportFields control={form.control} />
      <LeaveDialog guard={guard} />
    </FormScreen>
  );
}
