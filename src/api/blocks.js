import { apiClient } from './client';

/** @returns {Promise<{userId: string, displayName: ?string}[]>} */
export async function fetchBlockedUsers() {
  const response = await apiClient.get('/me/blocks');
  return response.data.items;
}

export async function blockUser(userId) {
  await apiClient.put(`/me/blocks/${userId}`);
}

export async function unblockUser(userId) {
  await apiClient.delete(`/me/blocks/${userId}`);
}
