import { createReport, updateReport } from '../api/reports';
import { createVenue } from '../api/venues';

import { invalidateVenue } from './queryCache';
import { queryKeys } from './queryKeys';
import { createSerialRunner } from './serialRunner';
import {
  isSendable,
  queueStore,
  readSubmission,
  removeSubmission,
  resolveQueuedVenue,
  setRefusal,
} from './submissionQueue';
import { startSyncWorker } from './syncWorker';

// Keys of the submissions that an open form sends itself. The background upload skips them.
const heldKeys = new Set();

export function holdSubmission(key) {
  heldKeys.add(key);
}

export function releaseSubmission(key) {
  heldKeys.delete(key);
}

/** Runs a task after every earlier one, so a submission never changes while it is in flight. */
export const runUploadExclusively = createSerialRunner();

async function uploadReport({ key, payload, isRevised }, { userId, token, queryClient }) {
  let { report, isReplay } = await createReport({ ...payload, clientKey: key }, token);
  if (isReplay && isRevised) {
    const { venueId, ...answers } = payload;
    report = await updateReport(report.id, answers, token);
  }
  await removeSubmission(userId, key);
  invalidateVenue(queryClient, report.venueId);
  return report;
}

async function uploadVenue({ key, payload }, { userId, token, queryClient }) {
  const venue = await createVenue({ ...payload, clientKey: key }, token);
  await resolveQueuedVenue(userId, key, venue);
  invalidateVenue(queryClient, venue.id);
  queryClient.setQueryData(queryKeys.venue(venue.id), venue);
  return venue;
}

/**
 * Sends a stored submission and removes it from the queue. A refusal is recorded on it.
 *
 * @param {import('./submissionQueue').Submission} submission
 * @param {{userId: string, token: string, queryClient: object}} account
 * @returns {Promise<object>} The created report or venue.
 */
export async function uploadSubmission(submission, account) {
  try {
    const upload = submission.type === 'report' ? uploadReport : uploadVenue;
    return await upload(submission, account);
  } catch (error) {
    if (error.code === 'report_deleted') {
      // An earlier attempt arrived, and its author has since deleted the report.
      await removeSubmission(account.userId, submission.key);
    } else if (error.kind === 'refused') {
      await setRefusal(account.userId, submission.key, error.data);
    }
    throw error;
  }
}

async function uploadIfReady(key, account) {
  const submission = await readSubmission(account.userId, key);
  if (!submission || !isSendable(submission) || heldKeys.has(key)) return false;
  await uploadSubmission(submission, account);
  return true;
}

/**
 * Starts the background upload of one account's queue, oldest submission first.
 *
 * @param {object} options
 * @param {{userId: string, token: string, queryClient: object}} options.account
 * @param {(counts: {sentCount: number, refusedCount: number}) => void} options.onProgress
 */
export function startUploader({ account, onProgress }) {
  return startSyncWorker(async (signal) => {
    const { submissions } = await queueStore.read(account.userId);
    const counts = { sentCount: 0, refusedCount: 0 };
    let failure = null;

    for (const { key } of submissions) {
      if (signal.aborted) return;
      try {
        if (await runUploadExclusively(() => uploadIfReady(key, account))) counts.sentCount += 1;
      } catch (error) {
        if (error.kind === 'refused') {
          if (error.code !== 'report_deleted') counts.refusedCount += 1;
          continue;
        }
        failure = error;
        // A 500 can be specific to one submission. Any other failure would repeat for the next.
        if (error.status !== 500) break;
      }
    }

    if (!signal.aborted) onProgress(counts);
    if (failure) throw failure;
  });
}
