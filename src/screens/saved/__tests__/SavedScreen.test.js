import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildSubscription } from '../../../../test/server/fixtures';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { waitForCacheWrite } from '../../../../test/support/cache';
import { pressButton } from '../../../../test/support/interactions';
import {
  findListCard,
  getListNames,
  openList,
  openSavedTab,
  openVenue,
} from '../../../../test/support/lists';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

async function renderSavedTab(user) {
  const app = await renderApp({ server, user });
  await openSavedTab();
  return app;
}

async function openNewListDialog(user, name) {
  await renderSavedTab(user);
  await findListCard('Favourites');
  await pressButton('New list');
  await fireEvent.changeText(screen.getByLabelText('List name'), name);
}

function addUserWithFavourite(overrides) {
  const user = server.addUser(overrides);
  const venue = server.addVenue();
  server.getLists(user)[0].venueIds.push(venue.id);
  return { user, venue };
}

test('invites a guest to sign in', async () => {
  await renderSavedTab();

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('shows "Create your first list" to a user without one', async () => {
  await renderSavedTab(server.addUser());

  expect(await screen.findByText('Create your first list')).toBeOnTheScreen();
});

test('shows an error, and not the empty state, if the lists have never loaded', async () => {
  server.setReachable(false);
  await renderSavedTab(server.addUser());
  await screen.findByText('We couldn’t load this');
  expect(screen.queryByText('Create your first list')).toBeNull();

  server.setReachable(true);
  await pressButton('Try again');

  expect(await screen.findByText('Create your first list')).toBeOnTheScreen();
});

test('creates a list with a trimmed name', async () => {
  const user = server.addUser();
  await openNewListDialog(user, '  Rome in May ');

  await pressButton('Create list');

  expect(await screen.findByText('1 of 5 lists')).toBeOnTheScreen();
  await waitFor(() => expect(server.getLists(user)[1]).toMatchObject({ name: 'Rome in May' }));
});

test('refuses a blank name beside the field', async () => {
  await openNewListDialog(server.addUser(), '  ');

  await pressButton('Create list');

  expect(await screen.findByText('Give your list a name.')).toBeOnTheScreen();
});

test('opens the offer at a custom icon, and keeps the typed name', async () => {
  await openNewListDialog(server.addUser(), 'Rome');

  await userEvent.press(screen.getByRole('radio', { name: 'Pizza' }));
  await screen.findByText('Make your lists your own');
  await pressButton('Close');

  expect(await screen.findByLabelText('List name')).toHaveDisplayValue('Rome');
});

test('lets a Supporter create a sixth list with an icon', async () => {
  const user = server.addUser(buildSubscription());
  for (const name of ['A', 'B', 'C', 'D', 'E']) server.addList(user, { name });
  await openNewListDialog(user, 'Rome');

  await userEvent.press(screen.getByRole('radio', { name: 'Pizza' }));
  await pressButton('Create list');

  await waitFor(() => expect(server.getLists(user)[6]).toMatchObject({ icon: 'pizza' }));
});

test('moves Favourites down with a screen reader action', async () => {
  const user = server.addUser();
  server.addList(user, { name: 'Rome' });
  await renderSavedTab(user);
  await findListCard('Rome');

  await fireEvent(await findListCard('Favourites'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await waitFor(() => expect(getListNames()).toEqual(['Rome', 'Favourites']));
});

test('opens the offer at Keep offline for a free user', async () => {
  await renderSavedTab(addUserWithFavourite().user);

  await userEvent.press(await screen.findByRole('switch', { name: 'Keep offline' }));

  expect(await screen.findByText('Take the reports with you')).toBeOnTheScreen();
});

test('Keep offline stores the reports of a saved venue that was never opened', async () => {
  const { user, venue } = addUserWithFavourite(buildSubscription());
  server.addReport({ venueId: venue.id, comment: 'The chef changed gloves.' });
  const { restartApp } = await renderSavedTab(user);

  await userEvent.press(await screen.findByRole('switch', { name: 'Keep offline' }));
  await screen.findByText('Saved venues and their reports are on this phone');
  await waitForCacheWrite();
  await act(() => server.setAirplaneMode(true));
  await restartApp();
  await openList('Favourites');
  await openVenue('Forno Verde');

  expect(await screen.findByText('The chef changed gloves.')).toBeOnTheScreen();
});

test('gives every control a role and a label', async () => {
  await openNewListDialog(addUserWithFavourite().user, 'Rome');

  expect(findAccessibilityProblems()).toEqual([]);
});
