import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { waitForCacheWrite } from '../support/cache';
import { pressButton } from '../support/interactions';
import { openList, openVenue } from '../support/lists';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('acceptance check 8: a saved list opens in airplane mode, and a queued report is sent later', async () => {
  const user = server.addUser();
  const venue = server.addVenue();
  server.addList(user, { name: 'Rome', venueIds: [venue.id] });
  const { restartApp } = await renderApp({ server, user });
  await openList('Rome');
  await screen.findByText(/^Last updated/);
  await waitForCacheWrite();

  await act(() => server.setAirplaneMode(true));
  await restartApp();
  await openList('Rome');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated today/)).toBeOnTheScreen();

  await openVenue('Forno Verde');

  expect(screen.getByText(/^Last updated today/)).toBeOnTheScreen();

  await pressButton('Add experience');
  await userEvent.press(await screen.findByRole('radio', { name: 'Lunch' }));
  await pressButton('Share experience');

  expect(await screen.findByText('Your experience is queued')).toBeOnTheScreen();
  expect(screen.getByText('Not enough information')).toBeOnTheScreen();
  expect(server.state.reports).toEqual([]);

  server.setAggregatesAfterNextReport({ guidance: 'well_prepared', reportCount: 1 });
  await act(() => server.setAirplaneMode(false));

  expect(await screen.findByText('Well Prepared')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Your experience is queued')).toBeNull());
  expect(server.state.reports).toMatchObject([{ venueId: venue.id, mealType: 'lunch' }]);
});
