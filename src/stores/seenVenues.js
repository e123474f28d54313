import { createAccountStore } from './accountStore';

/** By saved venue id: its guidance and cautions when the user last opened or first loaded it. */
export const seenVenuesStore = createAccountStore('seenVenues', { snapshots: {} });

export function toSnapshot({ guidance, cautions }) {
  return {
    guidance,
    cautions: cautions.map(({ kind, lastVisitDate }) => ({ kind, date: lastVisitDate ?? '' })),
  };
}

/**
 * Compares a venue with its snapshot. A later significant reaction counts as a new caution.
 *
 * @returns {{previousGuidance: string | null, hasNewCaution: boolean} | null} Null if unchanged.
 */
export function detectChange(venue, snapshot) {
  if (!snapshot) return null;
  const previousGuidance = snapshot.guidance === venue.guidance ? null : snapshot.guidance;
  const hasNewCaution = toSnapshot(venue).cautions.some(
    ({ kind, date }) => !snapshot.cautions.some((seen) => seen.kind === kind && seen.date >= date),
  );
  return previousGuidance || hasNewCaution ? { previousGuidance, hasNewCaution } : null;
}

export function storeSnapshot(userId, venue) {
  return seenVenuesStore.update(userId, ({ snapshots }) => ({
    snapshots: { ...snapshots, [venue.id]: toSnapshot(venue) },
  }));
}

/** Adds snapshots for the `venues` that have none, and drops those outside `savedVenueIds`. */
export function storeInitialSnapshots(userId, venues, savedVenueIds) {
  return seenVenuesStore.update(userId, ({ snapshots }) => {
    const initialEntries = venues.map((venue) => [venue.id, toSnapshot(venue)]);
    const entries = [...initialEntries, ...Object.entries(snapshots)];
    return { snapshots: Object.fromEntries(entries.filter(([id]) => savedVenueIds.has(id))) };
  });
}
