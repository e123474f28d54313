import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

export async function requestCodeThroughForm(email) {
  await fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Six-digit code');
}

export async function enterCode(code) {
  await fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
}

/** Completes the open sign-in screen. */
export async function signInThroughForm(server, email) {
  await requestCodeThroughForm(email);
  await enterCode(server.getCode(email));
  await waitFor(() => expect(screen.queryByLabelText('Six-digit code')).toBeNull());
}
