import { apiClient, withToken } from './client';

/** @param {{email: string, language?: string}} body */
export async function requestCode(body) {
  await apiClient.post('/auth/request-code', body);
}

/**
 * @param {{email: string, code: string, disclaimerAcceptedAt?: string}} body
 * @returns {Promise<{token: string, user: import('./me').User}>}
 */
export async function verifyCode(body) {
  const response = await apiClient.post('/auth/verify', body);
  return response.data;
}

export async function revokeToken(token) {
  await apiClient.post('/auth/logout', undefined, withToken(token));
}
