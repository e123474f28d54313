import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { signInThroughForm } from '../../../../test/support/signIn';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

async function renderVenue(user) {
  const venue = server.addVenue();
  await renderApp({ server, user, url: `crumbwise://venues/${venue.id}` });
  await screen.findByRole('button', { name: 'Save' });
  return venue;
}

test('Save responds without waiting for the server', async () => {
  await renderVenue(server.addUser());
  server.failNext('PUT /lists', 'hang');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
});

test('Save signs a guest in and then saves', async () => {
  const user = server.addUser();
  const venue = await renderVenue();

  await pressButton('Save');
  await signInThroughForm(server, user.authId);

  await waitFor(() => expect(server.getLists(user)[0].venueIds).toEqual([venue.id]));
});

test('Save shows a failed write and stays unsaved', async () => {
  await renderVenue(server.addUser());
  await act(() => server.setAirplaneMode(true));
  const writeItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Save');
  AsyncStorage.setItem.mockImplementation(writeItem);

  expect(await screen.findByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('Add to list adds the venue to the chosen list', async () => {
  const user = server.addUser();
  server.addList(user, { name: 'Rome' });
  const venue = await renderVenue(user);

  await pressButton('Add to list');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Rome' }));

  expect(await screen.findByRole('checkbox', { name: 'Rome', checked: true })).toBeOnTheScreen();
  await waitFor(() => expect(server.getLists(user)[1].venueIds).toEqual([venue.id]));
});

test('Add to list creates a list that holds the venue', async () => {
  const user = server.addUser();
  const venue = await renderVenue(user);

  await pressButton('Add to list');
  await pressButton('New list');
  await fireEvent.changeText(screen.getByLabelText('List name'), 'Rome');
  await pressButton('Create list');

  expect(await screen.findByText('Added to Rome')).toBeOnTheScreen();
  await waitFor(() => expect(server.getLists(user)[1]?.venueIds).toEqual([venue.id]));
});

test('Add to list says when a list is full', async () => {
  const user = server.addUser();
  const venueIds = Array.from({ length: 500 }, () => server.addVenue({ lat: 0 }).id);
  server.addList(user, { name: 'Rome', venueIds });
  await renderVenue(user);

  await pressButton('Add to list');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Rome' }));

  expect(await screen.findByText(/^A list holds up to 500 venues/)).toBeOnTheScreen();
});
