import { onlineManager } from '@tanstack/react-query';

import { readSubmission, removeSubmission, storeSubmission } from './submissionQueue';
import { runUploadExclusively, uploadSubmission } from './uploader';

/**
 * Stores the submission of an open form, then sends it if it can be sent now. After a retryable
 * failure it stays stored. After a refusal it stays only if `wasQueued`, because the form shows
 * the refusal and still holds the values.
 *
 * @param {import('./submissionQueue').Submission} submission
 * @param {{userId: string, token: string, queryClient: object}} account
 * @returns {Promise<({status: 'sent'} & import('./uploader').UploadResult)
 *   | {status: 'queued', submissionKey: string}>}
 */
export function submitFromForm(submission, account, { wasQueued }) {
  const { key } = submission;
  return runUploadExclusively(async () => {
    await storeSubmission(account.userId, submission);

    const stored = await readSubmission(account.userId, key);
    if (!onlineManager.isOnline() || stored.queuedVenueKey) {
      return { status: 'queued', submissionKey: key };
    }

    try {
      return { status: 'sent', ...(await uploadSubmission(stored, account)) };
    } catch (error) {
      if (error.kind === 'refused' && !wasQueued) await removeSubmission(account.userId, key);
      throw error;
    }
  });
}
