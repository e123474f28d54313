import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ApiError } from '../api/errors';
import { requestUpload } from '../offline/accountSync';
import { submitFromForm } from '../offline/formSubmission';
import { queueStore, removeSubmission, resolveQueuedVenue } from '../offline/submissionQueue';
import { holdSubmission, releaseSubmission } from '../offline/uploader';
import { getUserId, useSessionStore } from '../stores/session';
import { showToast } from '../utils/toast';

import { getUtcOffsetMinutes } from './reports';

function useFilteredSubmissions(predicate) {
  return queueStore.useStore(useShallow(({ data }) => data.submissions.filter(predicate)));
}

/** @returns {import('../offline/submissionQueue').Submission[]} */
export function useSubmissions() {
  return queueStore.useStore(({ data }) => data.submissions);
}

export function useSubmission(submissionKey) {
  return queueStore.useStore(({ data }) =>
    data.submissions.find(({ key }) => key === submissionKey),
  );
}

export function useQueuedReports(venueId) {
  return useFilteredSubmissions(({ payload }) => Boolean(venueId) && payload.venueId === venueId);
}

export function useQueuedVenues() {
  return useFilteredSubmissions(({ type }) => type === 'venue');
}

/** Removes a submission, and any reports that wait on it. */
export function discardSubmission(key) {
  return removeSubmission(getUserId(), key);
}

/** Settles a queued venue that is a duplicate: its reports go to the existing `venue`. */
export async function chooseExistingVenue(key, venue) {
  await resolveQueuedVenue(getUserId(), key, venue);
  requestUpload();
}

function releaseToQueue(key) {
  releaseSubmission(key);
  requestUpload();
}

/**
 * Submits one form through the queue. Every attempt has the same client key. While the form is
 * open only `submit` sends its submission; when it closes, the queue sends whatever is still stored.
 */
function useSubmitForm(type, submissionKey, toSubmissionFields) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [key] = useState(() => submissionKey ?? randomUUID());
  const wasQueued = Boolean(submissionKey);
  const lastAttemptUserId = useRef(null);
  const isStored = Boolean(useSubmission(key));

  useEffect(() => {
    holdSubmission(key);
    return () => releaseToQueue(key);
  }, [key]);

  const { mutateAsync, isPending } = useMutation({
    mutationFn: async (values) => {
      const { user, token } = useSessionStore.getState();
      if (!user) {
        // The session expired under the form, and sign-in was dismissed.
        useSessionStore.setState({ isExpired: true });
        throw new ApiError({ kind: 'unauthorized' });
      }
      const earlierUserId = lastAttemptUserId.current;
      if (earlierUserId && earlierUserId !== user.id && !wasQueued) {
        // Sent from both accounts, one visit would count as the reports of two diners.
        await removeSubmission(earlierUserId, key);
      }
      lastAttemptUserId.current = user.id;
      const isRevised = wasQueued || earlierUserId !== null;
      const submission = {
        key,
        type,
        isRevised,
        revisionKey: randomUUID(),
        refusal: null,
        ...toSubmissionFields(values),
      };
      return submitFromForm(submission, { userId: user.id, token, queryClient }, { wasQueued });
    },
    onSuccess: ({ status }) => {
      releaseToQueue(key);
      if (status === 'queued') showToast({ type: 'info', message: t(`queue.stored.${type}`) });
    },
  });

  const discard = () => discardSubmission(key);
  return { submit: mutateAsync, discard, isPending, isStored };
}

/** `submit` takes the answers, `venueName`, and either `venueId` or `queuedVenueKey`. */
export function useSubmitReport({ submissionKey } = {}) {
  return useSubmitForm('report', submissionKey, ({ venueName, queuedVenueKey, ...payload }) => ({
    payload: { ...payload, utcOffsetMinutes: getUtcOffsetMinutes() },
    venueName,
    queuedVenueKey: payload.venueId ? null : queuedVenueKey,
  }));
}

export function useSubmitVenue({ submissionKey } = {}) {
  return useSubmitForm('venue', submissionKey, (payload) => ({
    payload,
    venueName: payload.name,
    queuedVenueKey: null,
  }));
}
