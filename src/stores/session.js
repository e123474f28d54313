import { create } from 'zustand';

import { buildStorageKey, readJson, removeKeys, writeJson } from './storage';

const USER_KEY = buildStorageKey('user');
const SIGNED_OUT = { user: null, token: null, isExpired: false };

/** `isExpired` is true from a 401 until the navigator has opened sign-in. */
export const useSessionStore = create((set) => ({
  ...SIGNED_OUT,
  acknowledgeExpiry: () => set({ isExpired: false }),
}));

export function getUserId() {
  return useSessionStore.getState().user?.id ?? null;
}

/** Reads the stored session. It makes no request, so starting offline never signs out. */
export async function restoreSession(tokenStorage) {
  useSessionStore.setState(SIGNED_OUT);
  const [token, user] = await Promise.all([tokenStorage.get(), readJson(USER_KEY)]);
  if (token && user) {
    useSessionStore.setState({ token, user });
  } else if (token) {
    // The iOS keychain outlives a reinstall; the stored user does not.
    await tokenStorage.remove();
  }
}

export async function saveSession(tokenStorage, { token, user }) {
  await tokenStorage.set(token);
  await writeJson(USER_KEY, user);
  useSessionStore.setState({ token, user, isExpired: false });
}

/** Replaces the signed-in user's record. A late response for another account is ignored. */
export async function saveUser(user) {
  if (user.id !== getUserId()) return;
  useSessionStore.setState({ user });
  await writeJson(USER_KEY, user);
}

export async function clearSession(tokenStorage, { isExpired = false } = {}) {
  useSessionStore.setState({ ...SIGNED_OUT, isExpired });
  await Promise.all([tokenStorage.remove(), removeKeys([USER_KEY])]);
}
