import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export async function fetchMe() {
  const response = await apiClient.get('/me');
  return response.data;
}

/**
 * @param {{displayName?: string | null, disclaimerAcceptedAt?: string}} changes
 * @returns {Promise<User>}
 */
export async function updateMe(changes) {
  const response = await apiClient.patch('/me', changes);
  return response.data;
}

export async function deleteMe({ deleteReports }) {
  await apiClient.delete('/me', { params: { deleteReports } });
}

export async function fetchMyReports({ cursor }) {
  const response = await apiClient.get('/me/reports', { params: { cursor } });
  return response.data;
}
