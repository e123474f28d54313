import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { RowGroup } from '../../components/RowGroup';
import { useSuggestCorrection } from '../../hooks/useSuggestCorrection';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { CORRECTION_ICONS } from '../../utils/venueOptions';

import { DuplicateOfField } from './DuplicateOfField';
import { FormScreen } from './FormScreen';
import { FormSection } from './FormSection';
import { FormTextField } from './FormTextField';
import { LeaveDialog } from './LeaveDialog';
import { VenueFields } from './VenueFields';
import { MAX_LENGTHS } from './formRules';
import { useContributionForm } from './useContributionForm';
import { useLeaveGuard } from './useLeaveGuard';
import { getVenueChanges, toVenueValues } from './venueValues';

export function CorrectionForm({ navigation, venue }) {
  const { t } = useTranslation();
  const { mutateAsync: suggestCorrection } = useSuggestCorrection(venue.id);
  const [kind, setKind] = useState(null);
  const initialValues = toVenueValues(venue);
  const form = useContributionForm({
    defaultValues: { ...initialValues, duplicateOf: null, note: '' },
    mode: 'onTouched',
    onSubmit: submitCorrection,
  });
  const guard = useLeaveGuard(form.isDirty);

  async function submitCorrection(values) {
    const changes = kind === 'wrong_details' ? getVenueChanges(initialValues, values) : undefined;
    const note = values.note.trim();
    if (changes && Object.keys(changes).length === 0 && !note) {
      showToast({ type: 'error', message: t('contribute.error.noChanges') });
      return;
    }
    const duplicateOfId = kind === 'duplicate' ? values.duplicateOf.id : undefined;
    await suggestCorrection({ kind, changes, duplicateOfId, note });
    playSuccessHaptic();
    showToast({ message: t('contribute.correction.sent') });
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('contribute.correction.title')}
      submitLabel={t('contribute.correction.submit')}
      canSubmit={Boolean(kind)}
    >
      <PageTitle
        overline={venue.name}
        title={t('contribute.correction.heading')}
        subtitle={t('contribute.correction.subheading')}
      />
      <RowGroup>
        {Object.keys(CORRECTION_ICONS).map((option) => (
          <ListRow
            key={option}
            role="radio"
            icon={CORRECTION_ICONS[option]}
            title={t(`contribute.correction.kind.${option}`)}
            subtitle={t(`contribute.correction.kindHint.${option}`)}
            checked={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </RowGroup>
      {kind === 'wrong_details' && <VenueFields control={form.control} />}
      {kind && (
        <FormSection>
          {kind === 'duplicate' && <DuplicateOfField control={form.control} venue={venue} />}
          <FormTextField
            control={form.control}
            name="note"
            multiline
            label={t('contribute.correction.note')}
            hint={t('contribute.optional')}
            limit={MAX_LENGTHS.note}
          />
        </FormSection>
      )}
      <LeaveDialog guard={guard} />
    </FormScreen>
  );
}
