import { apiClient, withToken } from './client';

/** @typedef {import('./schema').components['schemas']['VenueDetail']} VenueDetail */

export const MAX_LOOKUP_IDS = 500;
export const MAX_LOOKUP_IDS_WITH_REPORTS = 20;

/** @returns {Promise<VenueDetail>} */
export async function fetchVenue(venueId) {
  const response = await apiClient.get(`/venues/${encodeURIComponent(venueId)}`);
  return response.data;
}

export async function fetchVenueReports(venueId, { limit, cursor }) {
  const response = await apiClient.get(`/venues/${encodeURIComponent(venueId)}/reports`, {
    params: { limit, cursor },
  });
  return response.data;
}

/** @returns {Promise<{requestedId: string, venue: VenueDetail, reports: object}[]>} */
export async function lookUpVenues({ ids, reportLimit }) {
  const response = await apiClient.post('/venues/lookup', { ids, reportLimit });
  return response.data.items;
}

/**
 * @returns {Promise<{venue: VenueDetail, isReplay: boolean}>} `isReplay` is true when the server
 *   already held a venue with this `clientKey` and ignored the rest of `body`.
 */
export async function createVenue(body, token) {
  const response = await apiClient.post('/venues', body, withToken(token));
  return { venue: response.data, isReplay: response.status === 200 };
}

/** @returns {Promise<VenueDetail>} */
export async function updateVenue(venueId, changes, token) {
  const response = await apiClient.patch(`/venues/${venueId}`, changes, withToken(token));
  return response.data;
}
