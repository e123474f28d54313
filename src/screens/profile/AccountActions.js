import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSignOut } from '../../hooks/account';

import { DeleteAccountDialog } from './DeleteAccountDialog';

/** @param {{user: import('../../api/me').User}} props */
export function AccountActions({ user }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <RowGroup title={t('profile.sections.account')}>
        <ListRow
          icon="logout"
          title={t('profile.signOut.action')}
          trailing={null}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          title={t('profile.deleteAccount.action')}
          trailing={null}
          onPress={() => setOpenDialog('delete')}
        />
      </RowGroup>
      {openDialog === 'signOut' && (
        <ConfirmDialog
          icon="logout"
          tone="brown"
          isDestructive={false}
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmLabel={t('profile.signOut.confirm')}
          mutation={signOut}
          onConfirm={() => signOut.mutate()}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteAccountDialog isSupporter={user.supporter} onClose={closeDialog} />
      )}
    </>
  );
}
