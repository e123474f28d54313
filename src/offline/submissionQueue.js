import { createAccountStore } from '../stores/accountStore';

/**
 * @typedef {object} Submission
 * @property {string} key The `clientKey` of every attempt.
 * @property {'report' | 'venue'} type
 * @property {object} payload The request body, without `clientKey`.
 * @property {string} venueName
 * @property {string | null} queuedVenueKey The key of the queued venue that a report waits on.
 * @property {boolean} isRevised Whether an attempt may have delivered an earlier `payload`.
 * @property {string} [revisionKey] Differs for each `payload`. It is the `clientKey` of a correction.
 * @property {{code?: string, message?: string} | null} refusal The error body of the server's refusal.
 */

/** `createdVenueIds` maps the key of a delivered venue to its id, for forms that are still open. */
export const queueStore = createAccountStore('queue', { submissions: [], createdVenueIds: {} });

function attachToVenue(report, venueId) {
  return { ...report, queuedVenueKey: null, payload: { ...report.payload, venueId } };
}

/** Whether a submission needs neither the user's decision nor another submission first. */
export function isSendable({ refusal, queuedVenueKey }) {
  return !refusal && !queuedVenueKey;
}

export async function readSubmission(userId, key) {
  const { submissions } = await queueStore.read(userId);
  return submissions.find((submission) => submission.key === key);
}

/** Appends `submission`, or replaces the one with its key at the same index. */
export function storeSubmission(userId, submission) {
  return queueStore.update(userId, ({ submissions, createdVenueIds }) => {
    const venueId = createdVenueIds[submission.queuedVenueKey];
    const entry = venueId ? attachToVenue(submission, venueId) : submission;
    const index = submissions.findIndex(({ key }) => key === entry.key);
    return {
      submissions:
        index === -1
          ? [...submissions, entry]
          : submissions.map((other) => (other.key === entry.key ? entry : other)),
    };
  });
}

/** Removes a submission, and any reports that wait on it. */
export function removeSubmission(userId, key) {
  return queueStore.update(userId, ({ submissions }) => ({
    submissions: submissions.filter((entry) => entry.key !== key && entry.queuedVenueKey !== key),
  }));
}

/** Removes the queued venue `key` and addresses the reports that wait on it to `venue`. */
export function resolveQueuedVenue(userId, key, venue) {
  return queueStore.update(userId, ({ submissions, createdVenueIds }) => ({
    createdVenueIds: { ...createdVenueIds, [key]: venue.id },
    submissions: submissions
      .filter((entry) => entry.key !== key)
      .map((entry) =>
        entry.queuedVenueKey === key
          ? { ...attachToVenue(entry, venue.id), venueName: venue.name }
          : entry,
      ),
  }));
}

export function setRefusal(userId, key, refusal) {
  return queueStore.update(userId, ({ submissions }) => ({
    submissions: submissions.map((entry) => (entry.key === key ? { ...entry, refusal } : entry)),
  }));
}
