import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DISPLAY_NAME_LENGTH } from '../utils/accountRules';
import { getErrorMessage } from '../utils/errors';
import { playSuccessHaptic } from '../utils/haptics';
import { countCodePoints } from '../utils/text';

import { useUpdateProfile, useUser } from './account';

/** Returns the TextField props and the submit handler of the display name. Blank removes it. */
export function useDisplayNameForm({ onSaved }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'displayName',
    rules: {
      validate: (value) =>
        countCodePoints(value.trim()) <= MAX_DISPLAY_NAME_LENGTH ||
        t('auth.name.tooLong', { limit: MAX_DISPLAY_NAME_LENGTH }),
    },
  });

  const submit = handleSubmit(({ displayName }) =>
    updateProfile.mutate(
      { displayName: displayName.trim() || null },
      {
        onSuccess: () => {
          playSuccessHaptic();
          onSaved();
        },
        onError: (error) => {
          // A 401 opens sign-in, after which its message would be wrong.
          if (error.kind === 'unauthorized') return;
          setError('displayName', { message: getErrorMessage(error, t) });
        },
      },
    ),
  );

  const fieldProps = {
    label: t('auth.name.label'),
    hint: t('auth.name.hint'),
    limit: MAX_DISPLAY_NAME_LENGTH,
    value: field.value,
    error: fieldState.error?.message,
    autoCapitalize: 'words',
    autoComplete: 'nickname',
    autoCorrect: false,
    returnKeyType: 'done',
    onChangeText: field.onChange,
    onSubmitEditing: submit,
  };
  return { fieldProps, submit, isDirty: fieldState.isDirty, isPending: updateProfile.isPending };
}
