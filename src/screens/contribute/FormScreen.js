import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/**
 * The frame of a contribution form, with its submit button pinned above the keyboard.
 * @param {object} props
 * @param {ReturnType<import('./useContributionForm').useContributionForm>} props.form
 * @param {'back' | 'close'} [props.leading]
 */
export function FormScreen({
  form: { hasErrors, isSubmitting, scrollRef, submitForm },
  title,
  leading = 'close',
  submitLabel,
  canSubmit = true,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      {hasErrors && (
        <AppText role="alert" variant="captionStrong" color="danger" align="center">
          {t('contribute.error.summary')}
        </AppText>
      )}
      <Button
        label={submitLabel}
        disabled={!canSubmit}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader leading={leading} title={title} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
