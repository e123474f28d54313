import { apiClient, withToken } from './client';

/** @typedef {import('./schema').components['schemas']['Lists']} Lists */

/** @returns {Promise<Lists>} */
export async function fetchLists({ token, signal }) {
  const response = await apiClient.get('/lists', { ...withToken(token), signal });
  return response.data;
}

/** @returns {Promise<Lists>} */
export async function replaceLists({ baseRevision, items }, { token, signal }) {
  const response = await apiClient.put(
    '/lists',
    { baseRevision, items },
    { ...withToken(token), signal },
  );
  return response.data;
}
