import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useRequestCode } from '../../hooks/account';
import { isEmailPlausible } from '../../utils/accountRules';
import { getErrorMessage, showErrorToast } from '../../utils/errors';

import { FormHeading } from './FormHeading';

/** @param {{initialEmail: string, message: string, onCodeSent: (email: string) => void}} props */
export function EmailForm({ initialEmail, message, onCodeSent }) {
  const { t, i18n } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (value) => isEmailPlausible(value) || t('auth.email.invalid') },
  });

  function handleError(error) {
    if (error.fields?.email) setError('email', { message: t('auth.email.invalid') });
    else if (error.kind === 'refused') setError('email', { message: getErrorMessage(error, t) });
    else showErrorToast(error, submitForm);
  }

  function sendCode(values) {
    const email = values.email.trim();
    requestCode.mutate(
      { email, language: i18n.language },
      { onSuccess: () => onCodeSent(email), onError: handleError },
    );
  }

  function submitForm() {
    if (!requestCode.isPending) handleSubmit(sendCode)();
  }

  return (
    <>
      <FormHeading title={t('auth.email.title')} message={message} />
      <TextField
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        icon="email-outline"
        value={field.value}
        error={fieldState.error?.message}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.email.submit')} loading={requestCode.isPending} onPress={submitForm} />
    </>
  );
}
