import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listCachedVenues } from '../offline/cachedVenues';

const RESULT_LIMIT = 20;

/** Lower-cases `text` and removes its combining accents. */
const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Returns the cached venues that still trade and whose name contains `q`. It makes no request. */
export function useCachedVenueSearch(q) {
  const queryClient = useQueryClient();
  const venues = useMemo(() => listCachedVenues(queryClient), [queryClient]);
  return useMemo(
    () =>
      venues
        .filter(({ name, isClosed }) => !isClosed && foldText(name).includes(foldText(q)))
        .slice(0, RESULT_LIMIT),
    [q, venues],
  );
}
