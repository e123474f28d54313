import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSetSuspension } from '../../hooks/moderation';
import { showToast } from '../../utils/toast';

/** Suspends the author of a queue entry, or lifts their suspension. */
export function SuspensionDialog({ entry: { report, isAuthorSuspended }, onClose }) {
  const { t } = useTranslation();
  const mutation = useSetSuspension();
  const text = isAuthorSuspended
    ? {
        title: t('moderation.lift.title'),
        message: t('moderation.lift.message'),
        confirmLabel: t('moderation.lift.confirm'),
      }
    : {
        title: t('moderation.suspend.title'),
        message: t('moderation.suspend.message'),
        confirmLabel: t('moderation.suspend.confirm'),
      };

  const finishChange = () => {
    onClose();
    showToast({
      message: isAuthorSuspended ? t('moderation.lift.done') : t('moderation.suspend.done'),
    });
  };

  return (
    <ConfirmDialog
      {...text}
      icon="account-cancel-outline"
      isDestructive={!isAuthorSuspended}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(
          { userId: report.userId, isSuspended: !isAuthorSuspended },
          { onSuccess: finishChange },
        )
      }
      onClose={onClose}
    />
  );
}
