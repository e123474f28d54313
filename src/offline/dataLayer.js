import { configureApiClient } from '../api/client';
import { eraseDeviceHistory } from '../stores/deviceStores';
import { getSavedVenueIds, listsStore } from '../stores/lists';
import { clearSession, getUserId, restoreSession, useSessionStore } from '../stores/session';

import { loadAccountData, startAccountSync, stopAccountSync } from './accountSync';
import { createPersistedCache } from './persistedCache';

/**
 * Restores the session, the account's data and the cache, then keeps them in step with the session.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {object} options.tokenStorage
 * @param {import('@tanstack/react-query').QueryClient} options.queryClient
 * @param {(counts: import('./uploader').UploadCounts) => void} options.onUploadProgress
 * @returns {Promise<() => Promise<void>>} The function that stops it.
 */
export async function startDataLayer({ apiUrl, tokenStorage, queryClient, onUploadProgress }) {
  configureApiClient({
    baseUrl: apiUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: () => clearSession(tokenStorage, { isExpired: true }),
  });
  // The keychain can be unreadable, for example after a backup is restored on another device.
  await restoreSession(tokenStorage).catch((error) =>
    console.warn('Session restore failed', error),
  );

  let cacheOwnerId = getUserId();
  const cache = createPersistedCache(queryClient, {
    getOwnerId: () => cacheOwnerId,
    getSavedVenueIds,
  });
  await Promise.all([cache.start(), loadAccountData(cacheOwnerId)]);

  function restartSync({ user, token }) {
    if (user) startAccountSync({ userId: user.id, token, queryClient }, onUploadProgress);
    else stopAccountSync();
  }

  function handleSessionChange(session, previousSession) {
    if (session.token === previousSession.token) return;
    const userId = getUserId();
    loadAccountData(userId);
    restartSync(session);

    // An expired session keeps its cache, so an open form is intact when its user signs in again.
    if (session.isExpired) return;
    const isOtherAccountsCache = cacheOwnerId !== null && cacheOwnerId !== userId;
    cacheOwnerId = userId;
    if (isOtherAccountsCache) {
      cache.clear();
      eraseDeviceHistory();
    } else {
      queryClient.invalidateQueries();
    }
  }

  restartSync(useSessionStore.getState());
  const unsubscribeSession = useSessionStore.subscribe(handleSessionChange);
  // Saving or removing a venue changes its eviction priority.
  const unsubscribeLists = listsStore.useStore.subscribe(({ userId }) => {
    if (userId) cache.scheduleFlush();
  });

  return async () => {
    unsubscribeSession();
    unsubscribeLists();
    stopAccountSync();
    await cache.stop();
    queryClient.clear();
  };
}
