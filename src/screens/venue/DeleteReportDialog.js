import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeleteReport } from '../../hooks/reports';
import { showToast } from '../../utils/toast';

export function DeleteReportDialog({ report, onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteReport();

  const finishDeletion = () => {
    onClose();
    showToast({ message: t('venue.delete.done') });
  };

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('venue.delete.title')}
      message={t('venue.delete.message')}
      confirmLabel={t('venue.delete.confirm')}
      mutation={deletion}
      onConfirm={() => deletion.mutate(report, { onSuccess: finishDeletion })}
      onClose={onClose}
    />
  );
}
