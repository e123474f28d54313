import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildSubscription } from '../../../../test/server/fixtures';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressButton } from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { setUpTestServer } from '../../../../test/support/testServer';
import { SupporterRow } from '../../../components/supporter/SupporterRow';
import { unavailableBilling } from '../../../services/unavailableBilling';
import { routes } from '../routes';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const ACTIVE_HEADLINE = 'Thank you for your support';
const NO_SUBSCRIPTION = { storeReceipt: null, isPending: false, managementUrl: null };

const server = setUpTestServer();

const buildReceipt = (userId) => ({ store: 'app_store', receipt: `fake:active:${userId}` });

function buildBilling(overrides) {
  return {
    getOffer: async () => ({ title: 'Crumbwise Supporter', price: '£2.49', period: 'month' }),
    purchase: async (userId) => ({ outcome: 'purchased', storeReceipt: buildReceipt(userId) }),
    restore: async () => null,
    status: async () => NO_SUBSCRIPTION,
    ...overrides,
  };
}

async function renderOffer(billing, user = server.addUser()) {
  await renderWithProviders(<SupporterRow />, { server, user, routes, services: { billing } });
  await pressButton('Supporter');
}

describe('the offer', () => {
  beforeEach(async () => {
    await renderOffer(buildBilling());
    await screen.findByRole('button', { name: 'Subscribe' });
  });

  test('shows the store’s price and period', () => {
    expect(screen.getByText('£2.49 a month')).toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('links to %s', (name) => {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  });

  test('says that venue data is free', () => {
    expect(screen.getByText('Venue information is always free')).toBeOnTheScreen();
  });

  test('gives every control a role and a label', () => {
    expect(findAccessibilityProblems()).toEqual([]);
  });
});

test('shows the benefits with no buy button under the production Billing', async () => {
  await renderOffer(unavailableBilling);

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.getByText('Unlimited lists')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('becomes active once the server has verified a purchase', async () => {
  await renderOffer(buildBilling());

  await pressButton('Subscribe');

  expect(await screen.findByText(ACTIVE_HEADLINE)).toBeOnTheScreen();
});

test.each([
  ['Purchase cancelled', async () => ({ outcome: 'cancelled' })],
  ['Purchase pending', async () => ({ outcome: 'pending' })],
  ['The store couldn’t finish that', () => Promise.reject(new Error('Declined'))],
  [
    'We couldn’t accept that purchase',
    async () => ({ outcome: 'purchased', storeReceipt: buildReceipt('another-user') }),
  ],
])('shows "%s" for that outcome of a purchase', async (title, purchase) => {
  await renderOffer(buildBilling({ purchase }));

  await pressButton('Subscribe');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('tells the user not to pay again when verification fails after the payment', async () => {
  await renderOffer(buildBilling());
  server.failNext('POST /billing/verify', { status: 503, code: 'billing_unavailable' });

  await pressButton('Subscribe');

  expect(await screen.findByText(/^There’s no need to buy it again/)).toBeOnTheScreen();
});

test('restores a purchase', async () => {
  await renderOffer(buildBilling({ restore: async (userId) => buildReceipt(userId) }));

  await pressButton('Restore purchase');

  expect(await screen.findByText(ACTIVE_HEADLINE)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderOffer(buildBilling());

  await pressButton('Restore purchase');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('redeems a subscription that the store has and the server lacks', async () => {
  const status = async (userId) => ({ ...NO_SUBSCRIPTION, storeReceipt: buildReceipt(userId) });

  await renderOffer(buildBilling({ status }));

  expect(await screen.findByText(ACTIVE_HEADLINE)).toBeOnTheScreen();
});

test('tells a lapsed Supporter that the lists remain', async () => {
  await renderOffer(buildBilling(), server.addUser(buildSubscription(-3)));

  expect(await screen.findByText(/^All your lists are still yours/)).toBeOnTheScreen();
});

test('links a Supporter to the store’s management page', async () => {
  const managementUrl = 'https://store.example/subscriptions';
  const status = async () => ({ ...NO_SUBSCRIPTION, managementUrl });
  await renderOffer(buildBilling({ status }), server.addUser(buildSubscription()));

  await userEvent.press(await screen.findByRole('link', { name: 'Manage subscription' }));

  expect(Linking.openURL).toHaveBeenCalledWith(managementUrl);
});
