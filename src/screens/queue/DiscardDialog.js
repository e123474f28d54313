import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { discardSubmission, useSubmissions } from '../../hooks/submissions';

/** It closes with the submission's card when the submission is removed. */
export function DiscardDialog({ submission: { key, venueName: name }, onClose }) {
  const { t } = useTranslation();
  const discard = useMutation({ mutationFn: discardSubmission });
  const reportCount = useSubmissions().filter(
    ({ queuedVenueKey }) => queuedVenueKey === key,
  ).length;

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('queue.discard.title')}
      message={
        reportCount > 0
          ? t('queue.discard.withReports', { name, count: reportCount })
          : t('queue.discard.message', { name })
      }
      confirmLabel={t('queue.discard.confirm')}
      mutation={discard}
      onConfirm={() => discard.mutate(key)}
      onClose={onClose}
    />
  );
}
