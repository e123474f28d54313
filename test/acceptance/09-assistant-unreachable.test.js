import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ASSIST_TIMEOUT_MS } from '../../src/api/assist';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const FRYER_QUESTION = 'Avete una friggitrice usata solo per i cibi senza glutine?';
const FALLBACK_NOTICE = 'Showing questions from your phone';

const server = setUpTestServer();

async function chooseFryerTopic(fault) {
  const venue = server.addVenue({ countryCode: 'IT' });
  await renderApp({ server, url: `crumbwise://venues/${venue.id}` });
  await userEvent.press(await screen.findByRole('button', { name: 'Ask venue' }));
  await waitFor(() => expect(server.requests.map(({ path }) => path)).toContain('/assist'));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Prep areas', checked: true }));

  server.failNext('POST /assist', fault);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Fryers' }));
}

describe('acceptance check 9: the fryer topic yields template questions within 15 seconds', () => {
  test('while a server hangs, without waiting for it', async () => {
    await chooseFryerTopic('hang');

    expect(screen.getByRole('progressbar', { name: /Checking what diners/ })).toBeOnTheScreen();
    expect(screen.getByText(FRYER_QUESTION)).toBeOnTheScreen();
  });

  test('after the request to a hanging server has timed out', async () => {
    await chooseFryerTopic('hang');

    await screen.findByText(FALLBACK_NOTICE, {}, { timeout: 2 * ASSIST_TIMEOUT_MS });

    expect(ASSIST_TIMEOUT_MS).toBeLessThan(15_000);
    expect(screen.getByText(FRYER_QUESTION)).toBeOnTheScreen();
  });

  test.each([
    ['refuses the request', { status: 403, code: 'forbidden' }],
    ['limits the rate', { status: 429, code: 'rate_limited' }],
    ['fails', { status: 500, code: 'internal_error' }],
    ['drops the connection', 'network'],
  ])('when the server %s', async (_description, fault) => {
    await chooseFryerTopic(fault);

    await screen.findByText(FALLBACK_NOTICE);

    expect(screen.getByText(FRYER_QUESTION)).toBeOnTheScreen();
  });
});
