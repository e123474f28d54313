import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Place'][]>} */
export async function searchPlaces(params, signal) {
  const response = await apiClient.get('/geo/search', { params, signal });
  return response.data.items;
}
