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

/** @returns {Promise<VenueDetail>} */
export async function createVenue(body, token) {
  const response = await apiClient.post('/venues', body, withToken(token));
  return response.data;
}
