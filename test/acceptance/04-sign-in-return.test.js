import { screen } from '@testing-library/react-native';

import { renderVenueDetail } from '../support/contributions';
import { pressButton } from '../support/interactions';
import { signInThroughForm } from '../support/signIn';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('acceptance check 4: a guest who taps Add experience signs in and arrives at the form', async () => {
  await renderVenueDetail({ server, venue: server.addVenue({ name: 'Forno Verde' }) });

  await pressButton('Add experience');
  await signInThroughForm(server, 'ana@example.org');

  expect(await screen.findByRole('heading', { name: 'How did it go?' })).toBeVisible();
  expect(screen.getByText('Forno Verde')).toBeVisible();
});
