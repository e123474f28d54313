import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { createCorrection } from '../api/corrections';
import { useSessionStore } from '../stores/session';

/** A retry of the same correction reuses its client key; an edited one gets a new key. */
export function useSuggestCorrection(venueId) {
  const lastAttempt = useRef(null);
  return useMutation({
    mutationFn: (correction) => {
      const content = JSON.stringify(correction);
      if (lastAttempt.current?.content !== content) {
        lastAttempt.current = { content, clientKey: randomUUID() };
      }
      const body = { ...correction, clientKey: lastAttempt.current.clientKey };
      return createCorrection(venueId, body, useSessionStore.getState().token);
    },
  });
}
