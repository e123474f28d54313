import { apiClient } from './client';

/** @param {{lat: number, lng: number, q?: string}} params */
export async function fetchNearbyPoints(params, signal) {
  const response = await apiClient.get('/venues/nearby-points', { params, signal });
  return response.data.items;
}
