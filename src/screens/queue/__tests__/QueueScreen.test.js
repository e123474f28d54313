import { screen } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { buildReportSubmission, buildVenueSubmission } from '../../../../test/support/dataLayer';
import { pressButton } from '../../../../test/support/interactions';
import { openSavedTab } from '../../../../test/support/lists';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { storeSubmission } from '../../../offline/submissionQueue';

const server = setUpTestServer();

async function renderQueue(submissions, bannerName) {
  const user = server.addUser();
  for (const submission of submissions) await storeSubmission(user.id, submission);
  await renderApp({ server, user });
  await openSavedTab();
  await pressButton(bannerName);
  await screen.findByRole('heading', { name: 'Queue' });
}

function buildVenueWithReport(name) {
  const venueSubmission = buildVenueSubmission({ name });
  return [venueSubmission, buildReportSubmission({ queuedVenueKey: venueSubmission.key })];
}

test('says what each submission waits for', async () => {
  server.setAirplaneMode(true);

  await renderQueue(buildVenueWithReport('Queued Cafe'), /2 queued to send/);

  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for its venue to be added')).toBeOnTheScreen();
});

test('Send now sends without waiting for the backoff', async () => {
  server.setReachable(false);
  await renderQueue([buildReportSubmission({ venue: server.addVenue() })], /1 queued to send/);
  await pressButton('Send now');
  await screen.findByText('Couldn’t send everything yet. We’ll keep trying.');

  server.setReachable(true);
  await pressButton('Send now');

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
});

test('shows why a report was refused, and opens it for editing', async () => {
  const venue = server.addVenue({ isClosed: true });
  const submission = buildReportSubmission({ venue, answers: { comment: 'New gloves.' } });
  await renderQueue([submission], /needs your attention/);
  expect(screen.getByText(/^This venue has closed/)).toBeOnTheScreen();

  await pressButton('Edit Forno Verde');

  expect(await screen.findByDisplayValue('New gloves.')).toBeOnTheScreen();
});

test('warns that discarding a venue discards its reports', async () => {
  server.setAirplaneMode(true);
  await renderQueue(buildVenueWithReport('Kiosk'), /2 queued to send/);

  await pressButton('Discard Kiosk');
  expect(screen.getByText(/^Kiosk and the experience you wrote about it/)).toBeOnTheScreen();
  await pressButton('Yes, discard it');

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
});

test('sends a waiting report to the existing venue that the user picks', async () => {
  const venue = server.addVenue();
  await renderQueue(buildVenueWithReport(venue.name), /needs your attention/);

  await pressButton('Use Forno Verde');

  await screen.findByText('Nothing waiting to send');
  expect(server.state.reports).toMatchObject([{ venueId: venue.id }]);
});

test('gives every control a role and a label', async () => {
  await renderQueue(buildVenueWithReport(server.addVenue().name), /needs your attention/);

  expect(findAccessibilityProblems()).toEqual([]);
});
