import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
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
      <Dialog
        visible={openDialog === 'signOut'}
        onClose={closeDialog}
        icon="logout"
        tone="brown"
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        actions={[
          { label: t('profile.signOut.confirm'), onPress: () => signOut.mutate() },
          { label: t('common.cancel'), variant: 'outline', onPress: closeDialog },
        ]}
      />
      {openDialog === 'delete' && (
        <DeleteAccountDialog isSupporter={user.supporter} onClose={closeDialog} />
      )}
    </>
  );
}
