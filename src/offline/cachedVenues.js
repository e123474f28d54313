/**
 * A venue is cached in several copies: its detail, and its listings in search results, suggestions
 * and pins. These functions find the newest copy, and invalidate the ones that it contradicts.
 */
import { hashKey } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

const VENUE_PAGE_KEYS = [queryKeys.venueSearch, queryKeys.venueSuggestions];

function findQueriesNewestFirst(queryClient, prefixes) {
  return prefixes
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .filter(({ state }) => state.data !== undefined)
    .map(({ queryKey, state: { data, dataUpdatedAt } }) => ({ queryKey, data, dataUpdatedAt }))
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
}

/** Returns the most recently updated query with data under `prefix`, or null. */
export function findLatestQuery(queryClient, prefix) {
  return findQueriesNewestFirst(queryClient, [prefix])[0] ?? null;
}

const listPageItems = (data) => (data.pages ?? [data]).flatMap((page) => page.items ?? []);

/** Returns the newest copy of a venue in cached search results and suggestions, or null. */
export function findListedVenue(queryClient, venueId) {
  for (const { data, dataUpdatedAt } of findQueriesNewestFirst(queryClient, VENUE_PAGE_KEYS)) {
    const match = listPageItems(data).find((venue) => venue.id === venueId && 'cautions' in venue);
    if (match) {
      // The distance belongs to the search, not to the venue.
      const { distanceMeters, ...venue } = match;
      return { venue, updatedAt: dataUpdatedAt };
    }
  }
  return null;
}

/** Returns the newest copy of each cached venue, the most recently fetched first. */
export function listCachedVenues(queryClient) {
  const copies = findQueriesNewestFirst(queryClient, [['venue'], ...VENUE_PAGE_KEYS]).flatMap(
    ({ queryKey: [root], data }) => (root === 'venue' ? [data] : listPageItems(data)),
  );
  const venuesById = new Map();
  for (const { distanceMeters, ...venue } of copies) {
    if (!venuesById.has(venue.id)) venuesById.set(venue.id, venue);
  }
  return [...venuesById.values()];
}

/**
 * Whether two copies of a venue differ in guidance, cautions or closure.
 *
 * @param {object} listing A venue of a search result, or a pin.
 * @param {object | undefined} detail
 */
export function contradictsDetail(listing, detail) {
  if (!detail) return false;
  const hasSameCautions = listing.cautions
    ? hashKey(listing.cautions) === hashKey(detail.cautions)
    : listing.hasCautions === detail.cautions.length > 0;
  return detail.isClosed || listing.guidance !== detail.guidance || !hasSameCautions;
}

/** Refreshes the search results, suggestions and pins that contradict newly fetched `details`. */
export function invalidateOutdatedListings(queryClient, details) {
  const detailsById = new Map(details.map((detail) => [detail.id, detail]));
  const isOutdated = (listing) => contradictsDetail(listing, detailsById.get(listing.id));
  const predicate = ({ state: { data } }) => Boolean(data) && listPageItems(data).some(isOutdated);
  for (const queryKey of [...VENUE_PAGE_KEYS, queryKeys.venuePins]) {
    queryClient.invalidateQueries({ queryKey, predicate });
  }
}

/** Marks the details that newly fetched `listings` contradict as stale, and reloads the saved ones. */
export function invalidateOutdatedDetails(queryClient, listings) {
  const outdatedKeys = listings
    .filter((listing) =>
      contradictsDetail(listing, queryClient.getQueryData(queryKeys.venue(listing.id))),
    )
    .map(({ id }) => queryKeys.venue(id));
  for (const queryKey of outdatedKeys) {
    // A detail's fetch refreshes the listings, so a lasting disagreement would refetch in a loop.
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
  if (outdatedKeys.length > 0) queryClient.invalidateQueries({ queryKey: queryKeys.savedVenues });
}
