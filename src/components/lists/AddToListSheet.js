import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addVenueToList, removeVenueFromList, useLists } from '../../hooks/lists';
import { useListLimit } from '../../hooks/useListLimit';
import { MAX_VENUES_PER_LIST } from '../../stores/listOperations';
import { getErrorMessage } from '../../utils/errors';
import { playSelectionHaptic } from '../../utils/haptics';
import { getListIcon, getListName } from '../../utils/lists';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export function AddToListSheet({ venue, onNewList, onClose }) {
  const { t } = useTranslation();
  const lists = useLists();
  const { isAtMaximum } = useListLimit();
  const [errorMessage, setErrorMessage] = useState(null);

  async function toggleList({ id, venueIds }) {
    const isListed = venueIds.includes(venue.id);
    if (!isListed && venueIds.length >= MAX_VENUES_PER_LIST) {
      setErrorMessage(t('saved.listFull', { limit: MAX_VENUES_PER_LIST }));
      return;
    }
    try {
      await (isListed ? removeVenueFromList(id, venue.id) : addVenueToList(id, venue.id));
      setErrorMessage(null);
      playSelectionHaptic();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, t));
    }
  }

  const footer = (
    <>
      {errorMessage && <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible padded={false} title={t('saved.addToList')} onClose={onClose} footer={footer}>
      {!isAtMaximum && (
        <ListRow
          icon="plus"
          tone="green"
          title={t('saved.newList')}
          trailing={null}
          onPress={onNewList}
        />
      )}
      {lists.map((list) => (
        <ListRow
          key={list.id}
          role="checkbox"
          icon={getListIcon(list)}
          title={getListName(list, t)}
          subtitle={t('saved.venueCount', { count: list.venueIds.length })}
          checked={list.venueIds.includes(venue.id)}
          onPress={() => toggleList(list)}
        />
      ))}
    </Sheet>
  );
}
