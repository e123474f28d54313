import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['VenueResult']} VenueResult */

/** @returns {Promise<{items: VenueResult[], nextCursor: string | null}>} */
export async function searchVenues(params, signal) {
  const response = await apiClient.get('/venues', { params, signal });
  return response.data;
}

/** @returns {Promise<Pick<import('../map/protocol').MapState, 'clusters'> & {items: object[]}>} */
export async function fetchPins(params, signal) {
  const response = await apiClient.get('/venues/pins', { params, signal });
  return response.data;
}

/** @returns {Promise<{items: VenueResult[]}>} */
export async function fetchSuggestions(params, signal) {
  const response = await apiClient.get('/venues/suggestions', { params, signal });
  return response.data;
}
