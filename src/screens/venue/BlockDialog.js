import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useBlockUser } from '../../hooks/blocks';
import { showToast } from '../../utils/toast';

export function BlockDialog({ report, onClose }) {
  const { t } = useTranslation();
  const block = useBlockUser();

  const finishBlock = () => {
    onClose();
    showToast({ message: t('venue.block.done') });
  };

  return (
    <ConfirmDialog
      icon="account-cancel-outline"
      title={t('venue.block.title')}
      message={t('venue.block.message')}
      confirmLabel={t('venue.block.confirm')}
      mutation={block}
      onConfirm={() => block.mutate(report.userId, { onSuccess: finishBlock })}
      onClose={onClose}
    />
  );
}
