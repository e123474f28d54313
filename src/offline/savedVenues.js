import { notifyManager } from '@tanstack/react-query';

import { lookUpVenues, MAX_LOOKUP_IDS, MAX_LOOKUP_IDS_WITH_REPORTS } from '../api/venues';
import { getSavedVenueIds, listsStore } from '../stores/lists';
import { storeInitialSnapshots } from '../stores/seenVenues';
import { useSessionStore } from '../stores/session';
import { hasSupporterStatus } from '../utils/supporter';

import { queryKeys } from './queryKeys';

const REPORT_PAGE_SIZE = 10;
export const OFFLINE_REPORT_LIMIT = 50;

/** The page size for a venue's reports. A refresh must not shrink what Keep offline stored. */
export function getReportLimit(venueId) {
  const isKeptOffline =
    listsStore.useStore.getState().data.isKeptOffline &&
    hasSupporterStatus(useSessionStore.getState().user) &&
    getSavedVenueIds().has(venueId);
  return isKeptOffline ? OFFLINE_REPORT_LIMIT : REPORT_PAGE_SIZE;
}

function getLoadedUserId() {
  return listsStore.useStore.getState().userId;
}

function isFresh(state, maxAgeMs) {
  return (
    Boolean(state?.data) && !state.isInvalidated && Date.now() - state.dataUpdatedAt < maxAgeMs
  );
}

function hasFreshVenue(queryClient, venueId, maxAgeMs) {
  const state = queryClient.getQueryState(queryKeys.venue(venueId));
  return isFresh(state, maxAgeMs) && Boolean(state.data.tallies);
}

function hasFreshReports(queryClient, venueId, maxAgeMs) {
  const state = queryClient.getQueryState(queryKeys.venueReports(venueId));
  if (!isFresh(state, maxAgeMs)) return false;
  const { pages } = state.data;
  const reportCount = pages.flatMap(({ items }) => items).length;
  return reportCount >= OFFLINE_REPORT_LIMIT || pages.at(-1).nextCursor === null;
}

/**
 * Loads the saved venues whose cached copy is missing or older than `maxAgeMs` into their own
 * queries, in as few requests as the server allows.
 */
export async function loadSavedVenues(queryClient, venueIds, { maxAgeMs, includeReports = false }) {
  const userId = getLoadedUserId();
  if (!userId) return;

  const staleIds = venueIds.filter(
    (venueId) =>
      !hasFreshVenue(queryClient, venueId, maxAgeMs) ||
      (includeReports && !hasFreshReports(queryClient, venueId, maxAgeMs)),
  );
  const batchSize = includeReports ? MAX_LOOKUP_IDS_WITH_REPORTS : MAX_LOOKUP_IDS;
  const reportLimit = includeReports ? OFFLINE_REPORT_LIMIT : 0;

  for (let start = 0; start < staleIds.length; start += batchSize) {
    const items = await lookUpVenues({
      ids: staleIds.slice(start, start + batchSize),
      reportLimit,
    });
    if (getLoadedUserId() !== userId) return;

    notifyManager.batch(() => {
      for (const { requestedId, venue, reports } of items) {
        queryClient.setQueryData(queryKeys.venue(requestedId), venue);
        if (includeReports) {
          const firstPage = { pages: [reports], pageParams: [null] };
          queryClient.setQueryData(queryKeys.venueReports(requestedId), firstPage);
        }
      }
    });
  }

  const venues = venueIds.flatMap((id) => queryClient.getQueryData(queryKeys.venue(id)) ?? []);
  await storeInitialSnapshots(userId, venues, getSavedVenueIds());
}
