import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useDeleteAccount } from '../../hooks/account';
import { useStyles } from '../../theme';
import { showToast } from '../../utils/toast';

export function DeleteAccountDialog({ isSupporter, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const deleteAccount = useDeleteAccount();
  const [deleteReports, setDeleteReports] = useState(false);

  // Per-call callbacks would be dropped: signing out unmounts this dialog first.
  const confirmDeletion = () =>
    deleteAccount.mutateAsync({ deleteReports }).then(
      () => showToast({ message: t('profile.deleteAccount.done') }),
      // ConfirmDialog shows `deleteAccount.error`.
      () => {},
    );

  return (
    <ConfirmDialog
      onClose={onClose}
      icon="account-remove-outline"
      title={t('profile.deleteAccount.title')}
      message={
        deleteReports
          ? t('profile.deleteAccount.messageWithoutReports')
          : t('profile.deleteAccount.messageWithReports')
      }
      confirmLabel={t('profile.deleteAccount.confirm')}
      onConfirm={confirmDeletion}
      mutation={deleteAccount}
    >
      <ListRow
        role="checkbox"
        title={t('profile.deleteAccount.deleteReports')}
        checked={deleteReports}
        onPress={() => setDeleteReports(!deleteReports)}
        style={styles.checkbox}
      />
      {isSupporter && <Banner tone="warning" message={t('profile.deleteAccount.subscription')} />}
    </ConfirmDialog>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    checkbox: { borderRadius: radius.tile, borderWidth: 1, borderColor: colors.chipBorder },
  });
