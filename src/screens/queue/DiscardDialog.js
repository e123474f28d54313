import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { discardSubmission, useSubmissions } from '../../hooks/submissions';
import { showErrorToast } from '../../utils/errors';

export function DiscardDialog({ submission: { key, venueName: name }, onClose }) {
  const { t } = useTranslation();
  const reportCount = useSubmissions().filter(
    ({ queuedVenueKey }) => queuedVenueKey === key,
  ).length;

  function discard() {
    onClose();
    discardSubmission(key).catch(showErrorToast);
  }

  return (
    <Dialog
      visible
      onClose={onClose}
      icon="trash-can-outline"
      tone="danger"
      title={t('queue.discard.title')}
      message={
        reportCount > 0
          ? t('queue.discard.withReports', { name, count: reportCount })
          : t('queue.discard.message', { name })
      }
      actions={[
        { label: t('queue.discard.action'), variant: 'danger', onPress: discard },
        { label: t('queue.discard.keep'), variant: 'text', onPress: onClose },
      ]}
    />
  );
}
