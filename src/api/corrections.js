import { apiClient, withToken } from './client';

/** @typedef {import('./schema').components['schemas']['Correction']} Correction */

/** @returns {Promise<Correction>} */
export async function createCorrection(venueId, body, token) {
  const response = await apiClient.post(`/venues/${venueId}/corrections`, body, withToken(token));
  return response.data;
}

export async function fetchOpenCorrections({ cursor }) {
  const response = await apiClient.get('/moderation/corrections', { params: { cursor } });
  return response.data;
}

/**
 * @param {'apply' | 'dismiss'} action
 * @returns {Promise<Correction>}
 */
export async function resolveCorrection(correctionId, action) {
  const response = await apiClient.post(`/moderation/corrections/${correctionId}/${action}`);
  return response.data;
}
