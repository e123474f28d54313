import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListDialog } from '../../components/lists/ListDialog';
import { deleteList, useList } from '../../hooks/lists';
import { showErrorToast } from '../../utils/errors';

import { ListVenues } from './ListVenues';
import { MissingListScreen } from './MissingListScreen';

export function ListDetailScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useList(route.params.listId);
  const [openDialog, setOpenDialog] = useState(null);
  if (!list) return <MissingListScreen />;

  const closeDialog = () => setOpenDialog(null);

  function confirmDelete() {
    closeDialog();
    navigation.goBack();
    deleteList(list.id).catch(showErrorToast);
  }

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
      <Dialog
        visible={openDialog === 'delete'}
        onClose={closeDialog}
        icon="trash-can-outline"
        tone="danger"
        title={t('saved.list.deleteTitle', { name: list.name })}
        message={t('saved.list.deleteMessage')}
        actions={[
          { label: t('saved.list.confirmDelete'), variant: 'danger', onPress: confirmDelete },
          { label: t('common.cancel'), variant: 'text', onPress: closeDialog },
        ]}
      />
    </Screen>
  );
}
