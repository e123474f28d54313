import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { listsStore, selectLists } from '../stores/lists';
import { storeSnapshot } from '../stores/seenVenues';
import { getUserId } from '../stores/session';

/** Records what the user sees of a saved venue, which clears its "changed" mark in the lists. */
export function useMarkVenueSeen(venue) {
  const isFocused = useIsFocused();
  const isSaved = listsStore.useStore((state) =>
    selectLists(state).some(({ venueIds }) => venueIds.includes(venue?.id)),
  );

  useEffect(() => {
    // If the write fails the venue stays marked, which is the cautious outcome.
    if (isSaved && isFocused) storeSnapshot(getUserId(), venue).catch(() => {});
  }, [isSaved, isFocused, venue]);
}
