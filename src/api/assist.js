import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['AssistRequest']} AssistRequest */
/** @typedef {import('./schema').components['schemas']['AssistQuestion']} AssistQuestion */

// Leaves 500 ms to render the outcome within 15 s.
export const ASSIST_TIMEOUT_MS = 14_500;

/**
 * @param {AssistRequest} request
 * @param {AbortSignal} signal
 * @returns {Promise<AssistQuestion[]>}
 */
export async function fetchQuestions(request, signal) {
  const response = await apiClient.post('/assist', request, { signal, timeout: ASSIST_TIMEOUT_MS });
  return response.data.questions;
}
