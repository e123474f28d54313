import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createList, editList } from '../../hooks/lists';
import { getErrorMessage } from '../../utils/errors';
import { playSuccessHaptic } from '../../utils/haptics';
import { MAX_LIST_NAME_LENGTH, normalizeListName, validateListName } from '../../utils/lists';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

import { ListIconPicker } from './ListIconPicker';

/**
 * Edits `list`, or creates a list, with `venueId` in it if given. It hides, and keeps its values,
 * while the Supporter offer covers its screen.
 * @param {{list?: object, venueId?: string, onClose: () => void, onSaved?: (name: string) => void}} props
 *   `onSaved` defaults to `onClose`.
 */
export function ListDialog({ list, venueId, onClose, onSaved = onClose }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: list?.name ?? '', icon: list?.icon ?? null },
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;

  const submitForm = handleSubmit(async (values) => {
    const name = normalizeListName(values.name);
    const { icon } = values;
    // An untouched field is left out, so that it does not overwrite another device's edit.
    const changes = { ...(dirtyFields.name && { name }), ...(dirtyFields.icon && { icon }) };
    try {
      await (list ? editList(list.id, changes) : createList({ name, icon, venueId }));
      playSuccessHaptic();
      onSaved(name);
    } catch (error) {
      setError('name', { message: getErrorMessage(error, t) });
    }
  });

  return (
    <Dialog
      visible
      hasUnsavedInput={isDirty}
      onClose={onClose}
      title={list ? t('saved.editor.editTitle') : t('saved.newList')}
      actions={[
        {
          label: list ? t('common.save') : t('saved.editor.create'),
          loading: isSubmitting,
          onPress: submitForm,
        },
        { label: t('common.cancel'), variant: 'outline', onPress: onClose },
      ]}
    >
      <Controller
        control={control}
        name="name"
        rules={{ validate: (name) => validateListName(name, t) ?? true }}
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            label={t('saved.editor.name')}
            placeholder={t('saved.editor.namePlaceholder')}
            limit={MAX_LIST_NAME_LENGTH}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => (
          <ListIconPicker value={field.value} storedIcon={list?.icon} onChange={field.onChange} />
        )}
      />
    </Dialog>
  );
}
