import { screen } from '@testing-library/react-native';

import { buildVenueSubmission } from '../../../../test/support/dataLayer';
import { pressButton, pressControl, typeText } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { storeSubmission } from '../../../offline/submissionQueue';

const NOTICE = /your changes went to a moderator/;

const server = setUpTestServer();

/** Queues a venue that the server already holds, and on which another diner has reported. */
async function renderWithDeliveredVenue(overrides) {
  const user = server.addUser();
  const venue = server.addVenue({ createdBy: user.id });
  const submission = buildVenueSubmission(overrides);
  server.addReport({ venueId: venue.id });
  server.state.recordIdsByClientKey.set(submission.key, venue.id);
  await storeSubmission(user.id, submission);
  await renderApp({ server, user });
}

test('the queue says when an edit went to the moderators', async () => {
  await renderWithDeliveredVenue({ isRevised: true });

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('the form says when an edit went to the moderators', async () => {
  await renderWithDeliveredVenue({ refusal: { code: 'duplicate_venue' } });
  await pressControl('tab', 'Saved');
  await pressButton(/needs your attention/);
  await pressButton(/^Edit/);
  await typeText('Name', 'Queued Bakery');

  await pressButton('Add venue');

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});
