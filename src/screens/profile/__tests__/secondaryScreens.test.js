import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressControl } from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { setUpTestServer } from '../../../../test/support/testServer';
import { AboutScreen } from '../AboutScreen';
import { BlockedContributorsScreen } from '../BlockedContributorsScreen';
import { DataCreditsScreen } from '../DataCreditsScreen';
import { GuidanceHelpScreen } from '../GuidanceHelpScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const server = setUpTestServer();

test.each([
  ['About', AboutScreen, 'support@example.org'],
  ['Data credits', DataCreditsScreen, 'GeoNames'],
  ['How guidance works', GuidanceHelpScreen, 'Higher Risk'],
])('every control of %s has a role and a label', async (_name, Component, text) => {
  await renderWithProviders(<Component />, { server });

  await screen.findByText(text);

  expect(findAccessibilityProblems()).toEqual([]);
});

describe('About', () => {
  test("opens the server's privacy page", async () => {
    await renderWithProviders(<AboutScreen />, { server });

    await pressControl('link', 'Privacy policy');

    expect(Linking.openURL).toHaveBeenLastCalledWith(`${server.url}/privacy`);
  });

  test('shows an error if no app handles a link', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    await renderWithProviders(<AboutScreen />, { server });

    await pressControl('link', 'Contact us');

    expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen();
  });

  test('retries loading the contact address', async () => {
    server.failNext('GET /about', 'network');
    await renderWithProviders(<AboutScreen />, { server });

    await pressControl('button', 'Contact us');

    expect(await screen.findByText('support@example.org')).toBeOnTheScreen();
  });
});

describe('Blocked contributors', () => {
  test('unblocking removes the contributor from the list', async () => {
    const user = server.addUser();
    const blockedUser = server.addUser({ displayName: 'Sam' });
    server.state.blocks.push({ userId: user.id, blockedUserId: blockedUser.id });
    await renderWithProviders(<BlockedContributorsScreen />, { server, user });

    await pressControl('button', 'Unblock Sam');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  test('a failed load does not look like an empty list', async () => {
    server.failNext('GET /me/blocks', 'network');

    await renderWithProviders(<BlockedContributorsScreen />, { server, user: server.addUser() });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('You haven’t blocked anyone')).toBeNull();
  });
});
