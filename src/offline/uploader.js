import { createCorrection } from '../api/corrections';
import { createReport, updateReport } from '../api/reports';
import { createVenue, updateVenue } from '../api/venues';
import { createSerialRunner } from '../stores/serialRunner';

import { invalidateVenue } from './queryCache';
import { queryKeys } from './queryKeys';
import {
  isSendable,
  queueStore,
  readSubmission,
  removeSubmission,
  resolveQueuedVenue,
  setRefusal,
} from './submissionQueue';
import { startSyncWorker } from './syncWorker';

/**
 * @typedef {object} UploadResult
 * @property {object} record The created report or venue.
 * @property {boolean} isEditProposed Whether an edit went to the moderators and is not in `record`.
 *
 * @typedef {{sentCount: number, refusedCount: number, proposedCount: number}} UploadCounts
 */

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
  return { record: report, isEditProposed: false };
}

/** Edits a delivered venue, or proposes the edit as a correction if its author no longer may. */
async function reviseVenue(venue, { key, revisionKey = key, payload }, token) {
  const { osmId, ...changes } = payload;
  try {
    return { record: await updateVenue(venue.id, changes, token), isEditProposed: false };
  } catch (error) {
    if (error.code !== 'forbidden') throw error;
    const correction = { clientKey: revisionKey, kind: 'wrong_details', changes };
    await createCorrection(venue.id, correction, token);
    return { record: venue, isEditProposed: true };
  }
}

async function uploadVenue(submission, { userId, token, queryClient }) {
  const { key, payload, isRevised } = submission;
  const { venue, isReplay } = await createVenue({ ...payload, clientKey: key }, token);
  const { record, isEditProposed } =
    isReplay && isRevised
      ? await reviseVenue(venue, submission, token)
      : { record: venue, isEditProposed: false };
  await resolveQueuedVenue(userId, key, record);
  invalidateVenue(queryClient, record.id);
  queryClient.setQueryData(queryKeys.venue(record.id), record);
  return { record, isEditProposed };
}

/**
 * Sends a stored submission and removes it from the queue. A refusal is recorded on it.
 *
 * @param {import('./submissionQueue').Submission} submission
 * @param {{userId: string, token: string, queryClient: object}} account
 * @returns {Promise<UploadResult>}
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
  if (!submission || !isSendable(submission) || heldKeys.has(key)) return null;
  return uploadSubmission(submission, account);
}

/**
 * Starts the background upload of one account's queue, oldest submission first.
 *
 * @param {object} options
 * @param {{userId: string, token: string, queryClient: object}} options.account
 * @param {(counts: UploadCounts) => void} options.onProgress
 */
export function startUploader({ account, onProgress }) {
  return startSyncWorker(async (signal) => {
    const { submissions } = await queueStore.read(account.userId);
    const counts = { sentCount: 0, refusedCount: 0, proposedCount: 0 };
    let failure = null;

    for (const { key } of submissions) {
      if (signal.aborted) return;
      try {
        const result = await runUploadExclusively(() => uploadIfReady(key, account));
        if (result) counts.sentCount += 1;
        if (result?.isEditProposed) counts.proposedCount += 1;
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
