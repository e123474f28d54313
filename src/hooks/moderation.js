import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { fetchOpenCorrections, resolveCorrection } from '../api/corrections';
import {
  fetchModerationQueue,
  liftSuspension,
  moderateReport,
  suspendUser,
} from '../api/moderation';
import { CURSOR_PAGINATION } from '../offline/pagination';
import { invalidateVenue } from '../offline/queryCache';

const MODERATION_KEY = ['moderation'];
// Other moderators work on the same queue, so a page is never reused after its screen closes.
const MODERATION_QUERY = { ...CURSOR_PAGINATION, staleTime: 0, gcTime: 0 };

/** @param {{status: 'flagged' | 'hidden', q?: string}} filter */
export function useModerationQueue({ status, q }) {
  return useInfiniteQuery({
    ...MODERATION_QUERY,
    queryKey: [...MODERATION_KEY, status, q],
    queryFn: ({ pageParam }) =>
      fetchModerationQueue({ status, q: q || undefined, cursor: pageParam }),
  });
}

export function useOpenCorrections() {
  return useInfiniteQuery({
    ...MODERATION_QUERY,
    queryKey: [...MODERATION_KEY, 'corrections'],
    queryFn: ({ pageParam }) => fetchOpenCorrections({ cursor: pageParam }),
  });
}

/** Reloads the queues after a refusal too: another moderator may have resolved the entry. */
function useModerationMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateVenue(queryClient),
    onSettled: (_, error) =>
      !error || error.kind === 'refused'
        ? queryClient.invalidateQueries({ queryKey: MODERATION_KEY })
        : undefined,
  });
}

export function useModerateReport() {
  return useModerationMutation(({ reportId, action }) => moderateReport(reportId, action));
}

export function useSetSuspension() {
  return useModerationMutation(({ userId, isSuspended }) =>
    isSuspended ? suspendUser(userId) : liftSuspension(userId),
  );
}

export function useResolveCorrection() {
  return useModerationMutation(({ correctionId, action }) =>
    resolveCorrection(correctionId, action),
  );
}
