import { apiClient } from './client';

/**
 * @param {{store: 'app_store' | 'google_play', receipt: string}} storeReceipt
 * @returns {Promise<import('./me').User>}
 */
export async function verifyReceipt({ store, receipt }) {
  const response = await apiClient.post('/billing/verify', { store, receipt });
  return response.data;
}
