import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressButton } from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import {
  enterCode,
  requestCodeThroughForm,
  signInThroughForm,
} from '../../../../test/support/signIn';
import { setUpTestServer } from '../../../../test/support/testServer';
import { Button } from '../../../components/Button';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { useSettingsStore } from '../../../stores/settings';
import { ResendButton } from '../ResendButton';
import { routes } from '../routes';

const EMAIL = 'ana@example.org';

const server = setUpTestServer();

const findRequests = (path) => server.requests.filter((request) => request.path === path);

function GuardedButton({ action }) {
  const requireSignIn = useRequireSignIn();
  return <Button label="Guarded action" onPress={() => requireSignIn(action)} />;
}

async function openSignIn() {
  const action = jest.fn();
  const { services } = await renderWithProviders(<GuardedButton action={action} />, {
    server,
    routes,
  });
  await pressButton('Guarded action');
  return { action, services };
}

function SignInButton() {
  const navigation = useNavigation();
  return <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />;
}

const addNewUser = () => server.addUser({ authId: EMAIL, createdAt: new Date().toISOString() });

test('signing in returns to the screen and resumes the action', async () => {
  const { action } = await openSignIn();

  await signInThroughForm(server, EMAIL);

  expect(screen.getByRole('button', { name: 'Guarded action' })).toBeOnTheScreen();
  expect(action).toHaveBeenCalledTimes(1);
});

test('closing sign-in discards the action', async () => {
  const { action } = await openSignIn();

  await pressButton('Close');

  expect(action).not.toHaveBeenCalled();
});

test('signing in sends the time at which the disclaimer was accepted', async () => {
  const disclaimerAcceptedAt = '2026-08-15T20:00:00.000Z';
  useSettingsStore.setState({ disclaimerAcceptedAt });
  await openSignIn();

  await signInThroughForm(server, EMAIL);

  expect(findRequests('/auth/verify')[0].body).toMatchObject({ disclaimerAcceptedAt });
});

test('a malformed address is refused without a request', async () => {
  await openSignIn();

  await fireEvent.changeText(screen.getByLabelText('Email address'), 'ana@example');
  await pressButton('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(findRequests('/auth/request-code')).toEqual([]);
});

test('an unreachable server shows a retry toast that resends the address', async () => {
  await openSignIn();
  server.failNext('POST /auth/request-code', 'network');
  await fireEvent.changeText(screen.getByLabelText('Email address'), EMAIL);
  await pressButton('Send code');

  await pressButton('Try again');

  expect(await screen.findByText(/We sent a code to ana@example.org/)).toBeOnTheScreen();
});

test('a code pasted with spaces is accepted', async () => {
  const { services } = await openSignIn();
  await requestCodeThroughForm(EMAIL);
  server.state.codesByEmail.set(EMAIL, '012345');

  await enterCode(' 012 345 ');

  await waitFor(async () => expect(await services.tokenStorage.get()).not.toBeNull());
});

test('a wrong code shows its error beside the field', async () => {
  await openSignIn();
  await requestCodeThroughForm(EMAIL);
  server.state.codesByEmail.set(EMAIL, '012345');

  await enterCode('999999');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('changing the address keeps what was typed', async () => {
  await openSignIn();
  await requestCodeThroughForm(EMAIL);

  await pressButton('Change email');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('a new code can be requested after 30 seconds', async () => {
  await renderWithProviders(<ResendButton email={EMAIL} onSent={() => {}} />, { server });
  expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();
  const readTime = Date.now;
  const dateNow = jest.spyOn(Date, 'now').mockImplementation(() => readTime() + 30_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('We’ve sent you a new code.')).toBeOnTheScreen();
  expect(findRequests('/auth/request-code')).toHaveLength(1);
  dateNow.mockRestore();
});

test('a first sign-in offers a display name', async () => {
  const user = addNewUser();
  await renderWithProviders(<SignInButton />, { server, routes });
  await pressButton('Sign in');
  await requestCodeThroughForm(EMAIL);
  await enterCode(server.getCode(EMAIL));

  await fireEvent.changeText(await screen.findByLabelText('Display name'), ' Ana ');
  await pressButton('Save and continue');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(user.displayName).toBe('Ana');
});

test('a first sign-in that an action started resumes it without asking for a name', async () => {
  addNewUser();
  const { action } = await openSignIn();
  await requestCodeThroughForm(EMAIL);

  await enterCode(server.getCode(EMAIL));

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

test('every control of the code step has a role and a label', async () => {
  await openSignIn();

  await requestCodeThroughForm(EMAIL);

  expect(findAccessibilityProblems()).toEqual([]);
});
