import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchMyReports } from '../api/me';
import { deleteReport, fetchReport, updateReport } from '../api/reports';
import { PERSIST_RECENT } from '../offline/cachePolicy';
import { CURSOR_PAGINATION } from '../offline/pagination';
import { invalidateVenue } from '../offline/queryCache';
import { queryKeys } from '../offline/queryKeys';
import { useSessionStore } from '../stores/session';

import { useUser } from './account';

/** The server judges "no later than today" in the diner's time zone. */
export function getUtcOffsetMinutes() {
  return 0 - new Date().getTimezoneOffset();
}

/** `data` is the signed-in user's reports of every loaded page, each with `venueName`. */
export function useMyReports() {
  const user = useUser();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...PERSIST_RECENT,
    queryKey: [...queryKeys.myReports, user?.id],
    queryFn: ({ pageParam }) => fetchMyReports({ cursor: pageParam }),
    enabled: Boolean(user),
  });
}

/** Loads a report for editing. It is not kept afterwards, so a form never starts from old answers. */
export function useReport(reportId) {
  const user = useUser();
  return useQuery({
    queryKey: queryKeys.report(reportId),
    queryFn: () => fetchReport(reportId),
    enabled: Boolean(reportId && user),
    gcTime: 0,
  });
}

export function useUpdateReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...answers }) =>
      updateReport(
        id,
        { ...answers, utcOffsetMinutes: getUtcOffsetMinutes() },
        useSessionStore.getState().token,
      ),
    onSuccess: (report) => invalidateVenue(queryClient, report.venueId),
  });
}

export function useDeleteReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report) => deleteReport(report.id),
    onSuccess: (_, report) => invalidateVenue(queryClient, report.venueId),
  });
}
