/**
 * The app's interface to a store's subscription billing. `accountToken` is the user's id; the store
 * embeds it in the receipt, and the server accepts the receipt only from that user.
 *
 * @typedef {{store: 'app_store' | 'google_play', receipt: string}} StoreReceipt
 * @typedef {{title: string, price: string, period: 'month' | 'year'}} Offer `price` is formatted by the store.
 * @typedef {{outcome: 'purchased', storeReceipt: StoreReceipt}
 *   | {outcome: 'cancelled' | 'pending'}} PurchaseResult
 * @typedef {object} StoreStatus
 * @property {StoreReceipt | null} storeReceipt The receipt of an active subscription.
 * @property {boolean} isPending Whether a purchase awaits approval or payment.
 * @property {string | null} managementUrl The store's page for managing the subscription.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer | null>} getOffer Null if the store is unavailable.
 * @property {(accountToken: string) => Promise<PurchaseResult>} purchase Rejects if it fails.
 * @property {(accountToken: string) => Promise<StoreReceipt | null>} restore May prompt the user.
 * @property {(accountToken: string) => Promise<StoreStatus>} status Never prompts the user.
 */

/**
 * The Billing of a build that has no store module.
 * @type {Billing}
 */
export const unavailableBilling = {
  getOffer: async () => null,
  purchase: async () => {
    throw new Error('Billing.purchase requires a store module');
  },
  restore: async () => null,
  status: async () => ({ storeReceipt: null, isPending: false, managementUrl: null }),
};
