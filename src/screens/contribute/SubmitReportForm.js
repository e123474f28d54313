import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { PageTitle } from '../../components/PageTitle';
import { useSubmission, useSubmitReport } from '../../hooks/submissions';
import { showErrorToast } from '../../utils/errors';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';

import { FormScreen } from './FormScreen';
import { LeaveDialog } from './LeaveDialog';
import { ReportFields } from './ReportFields';
import { pickAnsweredValues, toReportFields, toReportValues } from './reportValues';
import { useContributionForm } from './useContributionForm';
import { useFirstValue } from './useFirstValue';
import { useLeaveGuard } from './useLeaveGuard';

/** Adds a report through the queue, or edits the queued report `submissionKey`. */
export function SubmitReportForm({ navigation, params }) {
  const { submissionKey, prefill = {} } = params;
  const { t } = useTranslation();
  const submission = useFirstValue(useSubmission(submissionKey));
  const { submit, discard, isStored } = useSubmitReport({ submissionKey });
  const [duplicate, setDuplicate] = useState(null);
  const venueId = submission?.payload.venueId ?? params.venueId;
  const { queuedVenueKey, venueName } = submission ?? params;
  const isPrefilled = Object.keys(prefill).length > 0;
  const hasFailedAttempt = isStored && !submissionKey;

  const form = useContributionForm({
    defaultValues: toReportValues(submission?.payload ?? prefill),
    mode: 'onChange',
    onSubmit: submitReport,
  });
  const guard = useLeaveGuard(form.isDirty || isPrefilled || hasFailedAttempt);

  function closeForm({ status, record }) {
    playSuccessHaptic();
    if (status === 'sent') showToast({ message: t('contribute.report.shared') });
    guard.allowLeaving();
    const reportedVenueId = venueId ?? record?.venueId;
    if (reportedVenueId && !submissionKey)
      navigation.popTo('VenueDetail', { venueId: reportedVenueId });
    else navigation.goBack();
  }

  async function submitReport(values) {
    try {
      closeForm(await submit({ ...toReportFields(values), venueId, queuedVenueKey, venueName }));
    } catch (error) {
      if (error.code !== 'duplicate_report') throw error;
      setDuplicate({ reportId: error.data.reportId, prefill: pickAnsweredValues(values) });
    }
  }

  function returnToDate() {
    setDuplicate(null);
    form.scrollToTop();
  }

  async function openEarlierReport() {
    setDuplicate(null);
    await discard();
    guard.allowLeaving();
    navigation.replace('AddExperience', { venueId, venueName, ...duplicate });
  }

  return (
    <FormScreen
      form={form}
      title={submissionKey ? t('contribute.report.editTitle') : t('contribute.report.title')}
      submitLabel={t('contribute.report.submit')}
    >
      <PageTitle
        overline={venueName}
        title={t('contribute.report.heading')}
        subtitle={t('contribute.report.subheading')}
      />
      {isPrefilled && (
        <Banner tone="green" icon="check" message={t('contribute.report.prefilled')} />
      )}
      <ReportFields control={form.control} />
      <LeaveDialog guard={guard} discardAttempt={hasFailedAttempt ? discard : undefined} />
      <Dialog
        visible={Boolean(duplicate)}
        icon="calendar-check-outline"
        tone="brown"
        title={t('contribute.duplicateReport.title')}
        message={t('contribute.duplicateReport.message')}
        actions={[
          {
            label: t('contribute.duplicateReport.edit'),
            onPress: () => openEarlierReport().catch(showErrorToast),
          },
          {
            label: t('contribute.duplicateReport.changeDate'),
            variant: 'outline',
            onPress: returnToDate,
          },
        ]}
        onClose={() => setDuplicate(null)}
      />
    </FormScreen>
  );
}
