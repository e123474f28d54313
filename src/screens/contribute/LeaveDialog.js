import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { showErrorToast } from '../../utils/errors';

/**
 * Asks before a form's changes are lost.
 * @param {object} props
 * @param {ReturnType<import('./useLeaveGuard').useLeaveGuard>} props.guard
 * @param {() => Promise<void>} [props.discardAttempt] Set while a failed attempt is in the queue,
 *   which sends it after the form closes unless this removes it.
 */
export function LeaveDialog({
  guard: { isAsking, cancelLeaving, confirmLeaving },
  discardAttempt,
}) {
  const { t } = useTranslation();
  // The dialog would cover the toast.
  function showFailure(error) {
    cancelLeaving();
    showErrorToast(error);
  }
  const discardChanges = discardAttempt
    ? () => discardAttempt().then(confirmLeaving, showFailure)
    : confirmLeaving;
  const actions = [
    { label: t('contribute.leave.keepEditing'), onPress: cancelLeaving },
    discardAttempt && {
      label: t('contribute.leave.sendLater'),
      variant: 'secondary',
      onPress: confirmLeaving,
    },
    { label: t('contribute.leave.discard'), variant: 'danger', onPress: discardChanges },
  ];
  return (
    <Dialog
      visible={isAsking}
      icon="pencil-off-outline"
      tone="brown"
      title={discardAttempt ? t('contribute.leave.unsentTitle') : t('contribute.leave.title')}
      message={discardAttempt ? t('contribute.leave.unsentMessage') : t('contribute.leave.message')}
      actions={actions.filter(Boolean)}
      onClose={cancelLeaving}
    />
  );
}
