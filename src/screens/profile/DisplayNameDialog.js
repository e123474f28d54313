import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';

export function DisplayNameDialog({ onClose }) {
  const { t } = useTranslation();
  const { fieldProps, submit, isDirty, isPending } = useDisplayNameForm({ onSaved: onClose });
  return (
    <Dialog
      visible
      hasUnsavedInput={isDirty}
      onClose={onClose}
      icon="account-edit-outline"
      title={t('profile.editName')}
      actions={[
        { label: t('common.save'), loading: isPending, onPress: submit },
        { label: t('common.cancel'), variant: 'outline', onPress: onClose },
      ]}
    >
      <TextField autoFocus {...fieldProps} />
    </Dialog>
  );
}
