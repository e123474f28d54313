import { screen } from '@testing-library/react-native';

import { renderVenueDetail } from '../../../../test/support/contributions';
import { pressButton, pressRadio, typeText } from '../../../../test/support/interactions';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

beforeEach(async () => {
  const venue = server.addVenue({ phone: '09 123456', openingHours: '24/7', cuisines: ['pizza'] });
  await renderVenueDetail({ server, venue, user: server.addUser() });
  await pressButton('Suggest a correction');
});

async function sendCorrection() {
  await pressButton('Send suggestion');
  await screen.findByText(/A moderator will take a look/);
  return server.state.corrections[0];
}

test('reports a closure with a note', async () => {
  await pressRadio('It has closed');
  await typeText('Note for the moderator', 'It is a bank now.');

  expect(await sendCorrection()).toMatchObject({ kind: 'closed', note: 'It is a bank now.' });
});

test('proposes only the details that changed', async () => {
  await pressRadio('Some details are wrong');
  await typeText('Name', 'Forno Rosso');
  await typeText('Phone', '');

  expect((await sendCorrection()).changes).toEqual({ name: 'Forno Rosso', phone: null });
});

test('asks for a change before it sends wrong details', async () => {
  await pressRadio('Some details are wrong');

  await pressButton('Send suggestion');

  expect(await screen.findByText(/Change the details that are wrong/)).toBeOnTheScreen();
});

test('names the other listing of a duplicate', async () => {
  const otherVenue = server.addVenue({ name: 'Pizzeria Verde' });

  await pressRadio('It’s listed twice');
  await pressRadio('Pizzeria Verde');

  expect((await sendCorrection()).duplicateOf.id).toBe(otherVenue.id);
});

test('does not require the fields of a kind that is no longer selected', async () => {
  await pressRadio('It’s listed twice');
  await pressButton('Send suggestion');
  await screen.findByText('Choose the other listing.');

  await pressRadio('It has closed');

  expect((await sendCorrection()).kind).toBe('closed');
});
