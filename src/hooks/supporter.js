import { useMutation, useQuery } from '@tanstack/react-query';

import { verifyReceipt } from '../api/billing';
import { requestListSync } from '../offline/accountSync';
import { useServices } from '../services/ServicesContext';
import { getUserId, saveUser, useSessionStore } from '../stores/session';
import { hasSupporterStatus } from '../utils/supporter';

import { useUser } from './account';

export function useIsSupporter() {
  return hasSupporterStatus(useUser());
}

/** Has the server verify a receipt. Returns whether the user is now a Supporter. */
async function redeemReceipt(storeReceipt) {
  const user = await verifyReceipt(storeReceipt);
  await saveUser(user);
  // Lists that were over the free limit can now be sent.
  requestListSync();
  return hasSupporterStatus(user);
}

/** `data` is null if the store is unavailable. */
export function useOffer() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer() });
}

/** Reads the store's status, at start, on reconnect and on each return to the foreground. */
export function useStoreStatus() {
  const { billing } = useServices();
  const user = useUser();
  return useQuery({
    queryKey: ['storeStatus', user?.id],
    queryFn: () => billing.status(user.id),
    enabled: Boolean(user),
    staleTime: 0,
  });
}

/**
 * Redeems a subscription that the store has and the server lacks: a pending purchase that was
 * approved, or one whose verification failed after the payment.
 */
export function useReceiptRecovery() {
  const { data: status, dataUpdatedAt } = useStoreStatus();
  const isRedeemable = useSessionStore(({ user }) => Boolean(user) && !hasSupporterStatus(user));
  useQuery({
    queryKey: ['receiptRecovery', dataUpdatedAt],
    queryFn: () => redeemReceipt(status.storeReceipt),
    enabled: isRedeemable && Boolean(status?.storeReceipt),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** `data` is 'active', 'expired', 'cancelled', 'pending' or, for a restore, 'nothingToRestore'. */
export function useSupporterTransaction() {
  const { billing } = useServices();

  async function purchaseSubscription() {
    const { outcome, storeReceipt } = await billing.purchase(getUserId());
    return outcome === 'purchased' ? { storeReceipt } : { outcome };
  }

  async function restoreSubscription() {
    return { storeReceipt: await billing.restore(getUserId()), outcome: 'nothingToRestore' };
  }

  return useMutation({
    /** @param {'purchase' | 'restore'} action */
    mutationFn: async (action) => {
      const { storeReceipt, outcome } = await (action === 'purchase'
        ? purchaseSubscription()
        : restoreSubscription());
      if (!storeReceipt) return outcome;
      return (await redeemReceipt(storeReceipt)) ? 'active' : 'expired';
    },
  });
}
