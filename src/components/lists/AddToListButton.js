import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLists } from '../../hooks/lists';
import { useListLimit } from '../../hooks/useListLimit';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { showToast } from '../../utils/toast';
import { IconButton } from '../IconButton';

import { AddToListSheet } from './AddToListSheet';
import { ListDialog } from './ListDialog';

export function AddToListButton({ venue }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { requireFreeSlot } = useListLimit();
  /** @type {['sheet' | 'dialog' | null, Function]} */
  const [modal, setModal] = useState(null);
  const isListed = useLists().some(
    ({ kind, venueIds }) => kind === 'custom' && venueIds.includes(venue.id),
  );

  function confirmNewList(name) {
    setModal(null);
    showToast({ message: t('saved.addedToList', { name }) });
  }

  return (
    <>
      <IconButton
        icon={isListed ? 'playlist-check' : 'playlist-plus'}
        color={isListed ? 'green' : undefined}
        label={t('saved.addToList')}
        onPress={() => requireSignIn(() => setModal('sheet'))}
      />
      {modal === 'sheet' && (
        <AddToListSheet
          venue={venue}
          onNewList={() => requireFreeSlot(() => setModal('dialog'))}
          onClose={() => setModal(null)}
        />
      )}
      {modal === 'dialog' && (
        <ListDialog venueId={venue.id} onClose={() => setModal('sheet')} onSaved={confirmNewList} />
      )}
    </>
  );
}
