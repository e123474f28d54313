import { apiClient } from './client';

export const FLAG_REASONS = ['spam', 'offensive', 'not_dining_info'];

export async function flagReport(reportId, reason) {
  await apiClient.post(`/reports/${reportId}/flag`, { reason });
}
