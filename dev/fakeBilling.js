import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The storage key that selects what the fake store does: `cancelled`, `pending`, `failed`,
 * `expired` or `unavailable`. Without it a purchase succeeds. In the browser preview, run
 * `localStorage['dev:billingScenario'] = 'pending'` in the console.
 */
const SCENARIO_KEY = 'dev:billingScenario';

const OFFER = { title: 'Crumbwise Supporter', price: '€2.99', period: 'month' };

/**
 * A store that takes no payment. Only the development server accepts its receipts.
 * @returns {import('../src/services/unavailableBilling').Billing}
 */
export function createFakeBilling() {
  const receiptsByAccount = new Map();
  const readScenario = () => AsyncStorage.getItem(SCENARIO_KEY);

  return {
    getOffer: async () => ((await readScenario()) === 'unavailable' ? null : OFFER),

    async purchase(accountToken) {
      const scenario = await readScenario();
      if (scenario === 'failed') throw new Error('The fake store declined the payment');
      if (scenario === 'cancelled' || scenario === 'pending') return { outcome: scenario };

      const state = scenario === 'expired' ? 'expired' : 'active';
      const storeReceipt = { store: 'app_store', receipt: `fake:${state}:${accountToken}` };
      receiptsByAccount.set(accountToken, storeReceipt);
      return { outcome: 'purchased', storeReceipt };
    },

    restore: async (accountToken) => receiptsByAccount.get(accountToken) ?? null,

    status: async (accountToken) => ({
      storeReceipt: receiptsByAccount.get(accountToken) ?? null,
      isPending: false,
      managementUrl: 'https://apps.apple.com/account/subscriptions',
    }),
  };
}
