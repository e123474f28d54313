import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListDialog } from '../../components/lists/ListDialog';
import { deleteList, useList } from '../../hooks/lists';

import { ListVenues } from './ListVenues';
import { MissingListScreen } from './MissingListScreen';

export function ListDetailScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useList(route.params.listId);
  const [openDialog, setOpenDialog] = useState(null);
  const deletion = useMutation({ mutationFn: deleteList, onSuccess: () => navigation.goBack() });
  // A list that is deleted here disappears just before its screen closes.
  if (!list) return deletion.isIdle ? <MissingListScreen /> : <Screen />;

  const closeDialog = () => setOpenDialog(null);

  const actions = list.kind === 'custom' && (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('saved.editor.editTitle')}
        onPress={() => setOpenDialog('edit')}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('saved.list.delete')}
        onPress={() => setOpenDialog('delete')}
      />
    </>
  );

  return (
    <Screen scroll={false} header={<ScreenHeader actions={actions} />}>
      <ListVenues list={list} />
      {openDialog === 'edit' && <ListDialog list={list} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('saved.list.deleteTitle', { name: list.name })}
          message={t('saved.list.deleteMessage')}
          confirmLabel={t('saved.list.confirmDelete')}
          mutation={deletion}
          onConfirm={() => deletion.mutate(list.id)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
