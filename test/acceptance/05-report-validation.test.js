import { screen } from '@testing-library/react-native';

import { toIsoDate } from '../../src/utils/dates';
import { renderReportForm } from '../support/contributions';
import { pressButton, pressRadio, typeText } from '../support/interactions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

beforeEach(() => renderReportForm({ server, venue: server.addVenue(), user: server.addUser() }));

test('acceptance check 5: a visit date of tomorrow is rejected with an error', async () => {
  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);

  await pressRadio('Pick a date');
  await typeText('Date picker', toIsoDate(tomorrow));
  await pressButton('Share experience');

  expect(await screen.findByText('Some details above need another look.')).toBeVisible();
  expect(screen.getByText('Your visit can’t be later than today.')).toBeVisible();
  expect(server.state.reports).toEqual([]);
});

test('acceptance check 5: a comment of 1,001 characters is blocked', async () => {
  await typeText('Anything else to know?', 'a'.repeat(1001));
  await pressButton('Share experience');

  expect(await screen.findByText('Some details above need another look.')).toBeVisible();
  expect(screen.getByText('Keep this to 1,000 characters or fewer.')).toBeVisible();
  expect(server.state.reports).toEqual([]);
});
