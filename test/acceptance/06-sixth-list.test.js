import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { findListCard, openList, openSavedTab, openVenue } from '../support/lists';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('acceptance check 6: a sixth list shows the Supporter offer, and venues stay visible', async () => {
  const user = server.addUser();
  const venue = server.addVenue({
    guidance: 'well_prepared',
    infoLevel: 'limited',
    reportCount: 1,
  });
  server.addReport({ venueId: venue.id, comment: 'The chef changed gloves.' });
  server.addList(user, { name: 'Rome', venueIds: [venue.id] });
  for (const name of ['Oslo', 'Riga', 'Bern', 'Lyon']) server.addList(user, { name });
  await renderApp({ server, user });
  await openSavedTab();
  await findListCard('Lyon');

  await pressButton('New list');

  expect(await screen.findByText('Room for every list')).toBeOnTheScreen();
  expect(screen.queryByLabelText('List name')).toBeNull();

  await pressButton('Close');
  await openList('Rome');
  await openVenue('Forno Verde');

  expect(await screen.findByText('The chef changed gloves.')).toBeOnTheScreen();
  expect(screen.getByText('Well Prepared')).toBeOnTheScreen();
  expect(screen.getByText('What diners reported')).toBeOnTheScreen();
});
