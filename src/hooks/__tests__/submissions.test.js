import { screen, waitFor } from '@testing-library/react-native';

import { renderReportForm } from '../../../test/support/contributions';
import { pressButton } from '../../../test/support/interactions';
import { signInThroughForm } from '../../../test/support/signIn';
import { setUpTestServer } from '../../../test/support/testServer';
import { queueStore } from '../../offline/submissionQueue';

const server = setUpTestServer();

test('a form that another account sends after a 401 leaves the queue of the first', async () => {
  const [firstUser, secondUser] = [server.addUser(), server.addUser()];
  await renderReportForm({ server, user: firstUser, venue: server.addVenue() });
  server.failNext('POST /reports', { status: 401, code: 'unauthorized' });
  await pressButton('Share experience');
  await signInThroughForm(server, secondUser.authId);

  await pressButton('Share experience');

  await screen.findByRole('button', { name: 'Directions' });
  await waitFor(() => expect(server.state.reports).toMatchObject([{ userId: secondUser.id }]));
  expect((await queueStore.read(firstUser.id)).submissions).toEqual([]);
});
