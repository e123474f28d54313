import { screen, userEvent } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../test/support/accessibility';
import { renderApp } from '../../../test/support/renderApp';
import { signInThroughForm } from '../../../test/support/signIn';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

test('starts on the Discover tab', async () => {
  await renderApp({ server });

  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('selects the pressed tab', async () => {
  await renderApp({ server });

  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('gives every control of the add menu a role and a label', async () => {
  await renderApp({ server });

  await userEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(screen.getByRole('button', { name: 'Add an experience' })).toBeOnTheScreen();
  expect(findAccessibilityProblems()).toEqual([]);
});

test('a venue link opens that venue from a cold start', async () => {
  const venue = server.addVenue({ name: 'Forno Verde', lat: 0, lng: 0 });

  await renderApp({ server, url: `crumbwise://venues/${venue.id}` });

  expect(await screen.findByText('Forno Verde')).toBeOnTheScreen();
});

test('going back from a linked venue shows the tabs', async () => {
  await renderApp({ server, url: `crumbwise://venues/${server.addVenue().id}` });

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('a 401 opens sign-in and then returns to the same screen', async () => {
  const user = server.addUser({ displayName: 'Ana' });
  await renderApp({ server, user });
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  server.failNext('GET /me/blocks', { status: 401, code: 'unauthorized' });
  await userEvent.press(screen.getByRole('button', { name: 'Blocked contributors' }));

  await screen.findByText(/You’ve been signed out/);
  await signInThroughForm(server, user.authId);

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
