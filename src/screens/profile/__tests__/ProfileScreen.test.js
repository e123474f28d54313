import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { setDeviceLocale } from '../../../../test/support/device';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { signInThroughForm } from '../../../../test/support/signIn';
import { setUpTestServer } from '../../../../test/support/testServer';
import { i18n } from '../../../i18n';
import { useAssistantStore } from '../../../stores/assistant';
import { darkPalette } from '../../../theme/palettes';

const server = setUpTestServer();

const openProfileTab = () => userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

async function openProfile(user) {
  const app = await renderApp({ server, user });
  await openProfileTab();
  return app;
}

async function saveDisplayName(name) {
  await pressButton('Change display name');
  await fireEvent.changeText(screen.getByLabelText('Display name'), name);
  await pressButton('Save');
}

async function selectLanguage(name) {
  await pressButton('Language');
  await userEvent.press(screen.getByRole('radio', { name }));
}

test('a guest sees the settings and an invitation to sign in', async () => {
  await openProfile();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Language' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});

test.each([
  ['diner', 0],
  ['moderator', 1],
])('a %s has %d link to the moderation queue', async (role, expectedCount) => {
  await openProfile(server.addUser({ role }));

  expect(screen.queryAllByRole('button', { name: 'Moderation queue' })).toHaveLength(expectedCount);
});

test('every control has a role and a label', async () => {
  await openProfile(server.addUser());

  expect(findAccessibilityProblems()).toEqual([]);
});

test('signing out removes the token', async () => {
  const { services } = await openProfile(server.addUser());

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await services.tokenStorage.get()).toBeNull();
});

test('signing out erases the questions drafted for venues', async () => {
  await openProfile(server.addUser());
  await act(() => useAssistantStore.getState().updateDraft(null, { customText: 'Any oats?' }));

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(() => expect(useAssistantStore.getState().drafts).toEqual([]));
});

describe('display name', () => {
  test('shows after it is saved', async () => {
    await openProfile(server.addUser());

    await saveDisplayName('Ana');

    expect(await screen.findByText('Ana')).toBeOnTheScreen();
  });

  test('stays in the field after the Android back button', async () => {
    await openProfile(server.addUser());
    await pressButton('Change display name');
    await fireEvent.changeText(screen.getByLabelText('Display name'), 'Ana');

    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
    await fireEvent(modal, 'requestClose');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana');
  });

  test('is removed by a blank value', async () => {
    await openProfile(server.addUser({ displayName: 'Ana' }));

    await saveDisplayName('  ');

    expect(await screen.findByText('A diner')).toBeOnTheScreen();
  });

  test('is refused at 41 characters', async () => {
    await openProfile(server.addUser());

    await saveDisplayName('a'.repeat(41));

    expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  test('stays in the field across the sign-in that a 401 opens', async () => {
    const user = server.addUser();
    await openProfile(user);
    server.failNext('PATCH /me', { status: 401, code: 'unauthorized' });
    await saveDisplayName('Ana');

    await signInThroughForm(server, user.authId);

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana');
  });

  test('stays in the field if the server refuses it', async () => {
    await openProfile(server.addUser());
    server.failNext('PATCH /me', { status: 422, code: 'abusive_text' });

    await saveDisplayName('Ana');

    expect(await screen.findByText(/without abusive language/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana');
  });
});

describe('settings', () => {
  test('the dark theme overrides the system after a restart', async () => {
    const { restartApp } = await openProfile();
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    await restartApp();
    await openProfileTab();

    expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({
      color: darkPalette.colors.text,
    });
  });

  test("the language follows the device's by default", async () => {
    setDeviceLocale('fr-CA');

    await renderApp({ server });

    expect(i18n.language).toBe('fr');
  });

  test('a chosen language applies after a restart', async () => {
    const { restartApp } = await openProfile();
    await selectLanguage('Deutsch');
    await waitFor(() => expect(i18n.language).toBe('de'));

    await restartApp();

    expect(i18n.language).toBe('de');
  });

  test('choosing Arabic requests a right-to-left layout', async () => {
    const { services } = await openProfile();

    await selectLanguage('العربية');

    await waitFor(() => expect(services.setLayoutDirection).toHaveBeenLastCalledWith(true));
  });
});

describe('account deletion', () => {
  async function deleteAccount({ deleteReports = false } = {}) {
    await pressButton('Delete account');
    if (deleteReports)
      await userEvent.press(screen.getByRole('checkbox', { name: 'Delete my reports too' }));
    await pressButton('Delete for good');
  }

  test.each([false, true])('sends deleteReports=%s', async (deleteReports) => {
    await openProfile(server.addUser());

    await deleteAccount({ deleteReports });

    await screen.findByText('Your account has been deleted.');
    const { query } = server.requests.find(({ method }) => method === 'DELETE');
    expect(query).toEqual({ deleteReports: String(deleteReports) });
  });

  test("leaves neither the user's id, address nor drafts in storage", async () => {
    const user = server.addUser();
    await useAssistantStore.getState().updateDraft(null, { customText: 'Private question' });
    await openProfile(user);

    await deleteAccount();

    await screen.findByText('Your account has been deleted.');
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toMatch(
      new RegExp(`${user.id}|${user.authId}|Private question`),
    );
  });

  test('shows a failure and keeps the session', async () => {
    const { services } = await openProfile(server.addUser());
    server.failNext('DELETE /me', 'network');

    await deleteAccount();

    expect(await screen.findByText(/Can’t reach Crumbwise/)).toBeOnTheScreen();
    expect(await services.tokenStorage.get()).not.toBeNull();
  });

  test('tells a Supporter that billing continues', async () => {
    await openProfile(server.addUser({ supporter: true, supporterUntil: '2999-01-01T00:00:00Z' }));

    await pressButton('Delete account');

    expect(screen.getByText(/keeps billing you/)).toBeOnTheScreen();
  });
});
