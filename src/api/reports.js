import { apiClient, withToken } from './client';

/** @typedef {import('./schema').components['schemas']['Report']} Report */

/** @returns {Promise<Report>} */
export async function fetchReport(reportId) {
  const response = await apiClient.get(`/reports/${reportId}`);
  return response.data;
}

/**
 * @returns {Promise<{report: Report, isReplay: boolean}>} `isReplay` is true when the server
 *   already held a report with this `clientKey` and ignored the rest of `body`.
 */
export async function createReport(body, token) {
  const response = await apiClient.post('/reports', body, withToken(token));
  return { report: response.data, isReplay: response.status === 200 };
}

/** @returns {Promise<Report>} */
export async function updateReport(reportId, changes, token) {
  const response = await apiClient.patch(`/reports/${reportId}`, changes, withToken(token));
  return response.data;
}

export async function deleteReport(reportId) {
  await apiClient.delete(`/reports/${reportId}`);
}
