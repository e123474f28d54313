import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/account';
import { addVenueToList, removeVenueFromList, useList } from '../../hooks/lists';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { MAX_VENUES_PER_LIST } from '../../stores/listOperations';
import { getUserId } from '../../stores/session';
import { showErrorToast } from '../../utils/errors';
import { playSelectionHaptic, playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { IconButton } from '../IconButton';

/** Adds a venue to Favourites, whose list id is the user's id, or removes it. */
export function SaveButton({ venue }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const venueIds = useList(useUser()?.id)?.venueIds ?? [];
  const isSaved = venueIds.includes(venue.id);

  function saveVenue() {
    if (venueIds.length >= MAX_VENUES_PER_LIST) {
      showToast({ type: 'error', message: t('saved.listFull', { limit: MAX_VENUES_PER_LIST }) });
      return;
    }
    addVenueToList(getUserId(), venue.id).then(playSuccessHaptic, showErrorToast);
  }

  function removeVenue() {
    removeVenueFromList(getUserId(), venue.id).then(playSelectionHaptic, showErrorToast);
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'danger' : undefined}
      label={isSaved ? t('saved.unsave') : t('saved.save')}
      onPress={() => requireSignIn(isSaved ? removeVenue : saveVenue)}
    />
  );
}
