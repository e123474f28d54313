import { screen } from '@testing-library/react-native';

import { answerQuestion, renderReportForm } from '../support/contributions';
import { pressButton } from '../support/interactions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

// The real guidance rule runs in the browser test of the same name.
test('acceptance check 3: a second diner who says the whole venue is gluten-free makes it dedicated', async () => {
  const venue = server.addVenue({ reportCount: 1, dedicatedGfClaimCount: 1 });
  server.addReport({ venueId: venue.id, fullyGfVenue: 'yes' });
  server.setAggregatesAfterNextReport({ guidance: 'dedicated', reportCount: 2 });
  const secondUser = server.addUser();
  await renderReportForm({ server, venue, user: secondUser });

  await answerQuestion('Is the whole venue gluten-free?', 'Yes');
  await pressButton('Share experience');

  expect(await screen.findByRole('heading', { name: 'Dedicated Gluten-Free' })).toBeVisible();
  expect(server.state.reports[1]).toMatchObject({ userId: secondUser.id, fullyGfVenue: 'yes' });
});
