import { apiClient } from './client';

/** @param {{status: 'flagged' | 'hidden', q?: string, cursor?: string}} params */
export async function fetchModerationQueue(params) {
  const response = await apiClient.get('/moderation/queue', { params });
  return response.data;
}

/** @param {'hide' | 'restore'} action */
export async function moderateReport(reportId, action) {
  const response = await apiClient.post(`/moderation/${reportId}/${action}`);
  return response.data;
}

export async function suspendUser(userId) {
  await apiClient.put(`/moderation/suspensions/${userId}`);
}

export async function liftSuspension(userId) {
  await apiClient.delete(`/moderation/suspensions/${userId}`);
}
