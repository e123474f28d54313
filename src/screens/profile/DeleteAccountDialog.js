import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useDeleteAccount } from '../../hooks/account';
import { useStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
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
      // The banner below shows `deleteAccount.error`.
      () => {},
    );

  return (
    <Dialog
      visible
      onClose={onClose}
      icon="account-remove-outline"
      tone="danger"
      title={t('profile.deleteAccount.title')}
      message={
        deleteReports
          ? t('profile.deleteAccount.messageWithoutReports')
          : t('profile.deleteAccount.messageWithReports')
      }
      actions={[
        {
          label: t('profile.deleteAccount.confirm'),
          variant: 'danger',
          loading: deleteAccount.isPending,
          onPress: confirmDeletion,
        },
        { label: t('common.cancel'), variant: 'outline', onPress: onClose },
      ]}
    >
      <ListRow
        role="checkbox"
        title={t('profile.deleteAccount.deleteReports')}
        checked={deleteReports}
        onPress={() => setDeleteReports(!deleteReports)}
        style={styles.checkbox}
      />
      {isSupporter && <Banner tone="warning" message={t('profile.deleteAccount.subscription')} />}
      {deleteAccount.error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(deleteAccount.error, t)}
        />
      )}
    </Dialog>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    checkbox: { borderRadius: radius.tile, borderWidth: 1, borderColor: colors.chipBorder },
  });
