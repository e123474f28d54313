import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errors';

import { Banner } from './Banner';
import { Dialog } from './Dialog';

/**
 * Confirms a mutation and shows its progress and error. Mount it to open it.
 * @param {object} props Also takes the props of Dialog.
 * @param {string} props.confirmLabel
 * @param {() => void} props.onConfirm
 * @param {{isPending: boolean, error: ?Error}} props.mutation
 */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  mutation,
  isDestructive = true,
  onClose,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();

  return (
    <Dialog
      visible
      tone={isDestructive ? 'danger' : 'green'}
      onClose={onClose}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          loading: mutation.isPending,
          onPress: onConfirm,
        },
        { label: t('common.cancel'), variant: 'outline', onPress: onClose },
      ]}
      {...dialogProps}
    >
      {children}
      {mutation.error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(mutation.error, t)}
        />
      )}
    </Dialog>
  );
}
