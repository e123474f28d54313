import { useMutation, useQuery } from '@tanstack/react-query';

import { requestCode, revokeToken, verifyCode } from '../api/auth';
import { deleteMe, fetchMe, updateMe } from '../api/me';
import { eraseAccountData } from '../offline/accountSync';
import { useServices } from '../services/ServicesContext';
import { eraseDeviceData } from '../stores/deviceStores';
import { clearSession, getUserId, saveSession, saveUser, useSessionStore } from '../stores/session';

/** @returns {import('../api/me').User | null} */
export function useUser() {
  return useSessionStore((state) => state.user);
}

/** Refreshes the stored user, whose role and Supporter status can change on the server. */
export function useUserRefresh() {
  const userId = useSessionStore((state) => state.user?.id);
  useQuery({
    queryKey: ['me', userId],
    queryFn: async () => {
      const user = await fetchMe();
      await saveUser(user);
      return user;
    },
    enabled: Boolean(userId),
  });
}

export function useRequestCode() {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode() {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (credentials) => {
      const session = await verifyCode(credentials);
      await saveSession(tokenStorage, session);
      return session.user;
    },
  });
}

export function useUpdateProfile() {
  return useMutation({ mutationFn: updateMe, onSuccess: saveUser });
}

/** Signs out at once, offline too. The account's queue and pending list edits stay on the device. */
export function useSignOut() {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async () => {
      // If the request fails, the token expires on the server; the device no longer holds it.
      revokeToken(useSessionStore.getState().token).catch(() => {});
      await clearSession(tokenStorage);
    },
  });
}

export function useDeleteAccount() {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async ({ deleteReports }) => {
      const userId = getUserId();
      await deleteMe({ deleteReports });
      await clearSession(tokenStorage);
      await eraseAccountData(userId);
      await eraseDeviceData();
    },
  });
}
