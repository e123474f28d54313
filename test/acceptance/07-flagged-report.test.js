import { screen } from '@testing-library/react-native';

import { openFromProfile, renderVenueDetail } from '../support/contributions';
import { pressButton, pressRadio } from '../support/interactions';
import { setUpTestServer } from '../support/testServer';

const COMMENT = 'Cheap watches for sale';

const server = setUpTestServer();

test('acceptance check 7: the third flag removes a report from the venue and queues it for moderation', async () => {
  const venue = server.addVenue({ infoLevel: 'moderate', reportCount: 2 });
  const report = server.addReport({ venueId: venue.id, comment: COMMENT });
  for (const user of [server.addUser(), server.addUser()]) {
    server.state.flags.push({ reportId: report.id, userId: user.id, reason: 'spam' });
  }
  await renderVenueDetail({ server, venue, user: server.addUser({ role: 'moderator' }) });

  await pressButton('Options for this report');
  await pressButton('Flag for a moderator');
  await pressRadio('Spam');
  await pressButton('Send flag');

  expect(await screen.findByText('Moderate information · 1 report')).toBeVisible();
  expect(await screen.findByText('No experiences yet')).toBeVisible();

  await pressButton('Back');
  await openFromProfile(/^Moderation/);

  expect(await screen.findByText(COMMENT)).toBeVisible();
  expect(screen.getByText('Spam · 3')).toBeVisible();
});
