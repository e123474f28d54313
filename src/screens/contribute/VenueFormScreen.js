import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '../../components/PageTitle';
import { useSubmission, useSubmitVenue } from '../../hooks/submissions';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';

import { DuplicateVenueSheet } from './DuplicateVenueSheet';
import { FormScreen } from './FormScreen';
import { LeaveDialog } from './LeaveDialog';
import { VenueFields } from './VenueFields';
import { finishVenueFlow } from './finishVenueFlow';
import { useContributionForm } from './useContributionForm';
import { useFirstValue } from './useFirstValue';
import { useLeaveGuard } from './useLeaveGuard';
import { toVenueFields, toVenueValues } from './venueValues';

/** Params: `prefill` (a map point, or only a name) and `experience`; or a queued `submissionKey`. */
export function VenueFormScreen({ navigation, route }) {
  const { prefill = {}, experience, submissionKey } = route.params;
  const { t } = useTranslation();
  const source = useFirstValue(useSubmission(submissionKey))?.payload ?? prefill;
  const { submit, discard, isStored } = useSubmitVenue({ submissionKey });
  const [matches, setMatches] = useState(null);
  const hasFailedAttempt = isStored && !submissionKey;

  const form = useContributionForm({
    defaultValues: toVenueValues(source),
    mode: 'onTouched',
    onSubmit: submitVenue,
  });
  const guard = useLeaveGuard(form.isDirty || hasFailedAttempt);

  function leaveForm(target) {
    guard.allowLeaving();
    finishVenueFlow(navigation, target, experience);
  }

  function openExistingVenue({ id, name }) {
    setMatches(null);
    leaveForm({ venueId: id, venueName: name });
  }

  async function submitVenue(values) {
    const fields = { ...toVenueFields(values), osmId: source.osmId };
    try {
      const { record, isEditProposed, submissionKey: queuedVenueKey } = await submit(fields);
      playSuccessHaptic();
      if (isEditProposed) showToast({ type: 'info', message: t('queue.editProposed') });
      else if (record) showToast({ message: t('contribute.venue.added') });
      leaveForm({ venueId: record?.id, queuedVenueKey, venueName: fields.name });
    } catch (error) {
      if (error.code !== 'duplicate_venue') throw error;
      setMatches(error.data.matches);
    }
  }

  return (
    <FormScreen
      form={form}
      leading="back"
      title={t('contribute.venue.title')}
      submitLabel={t('contribute.venue.submit')}
    >
      <PageTitle
        title={
          source.osmId ? t('contribute.venue.pointHeading') : t('contribute.venue.manualHeading')
        }
        subtitle={
          source.osmId
            ? t('contribute.venue.pointSubheading')
            : t('contribute.venue.manualSubheading')
        }
      />
      <VenueFields control={form.control} />
      <LeaveDialog guard={guard} discardAttempt={hasFailedAttempt ? discard : undefined} />
      {matches && (
        <DuplicateVenueSheet
          matches={matches}
          onOpenVenue={openExistingVenue}
          onClose={() => setMatches(null)}
        />
      )}
    </FormScreen>
  );
}
