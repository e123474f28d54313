import { apiClient } from './client';

/** @returns {Promise<{supportEmail: string}>} */
export async function fetchAbout() {
  const response = await apiClient.get('/about');
  return response.data;
}
