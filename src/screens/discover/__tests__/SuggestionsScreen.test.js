import { screen, userEvent } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressButton } from '../../../../test/support/interactions';
import { setDeviceLocation } from '../../../../test/support/location';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

const ONE_HOUR_MS = 60 * 60 * 1000;
const HOURS_WARNING = 'We don’t know its hours. Check before you go.';

async function openSuggestions() {
  await userEvent.press(await screen.findByRole('button', { name: 'Where should I eat?' }));
}

test('a suggestion shows its badge, distance, hours and reason', async () => {
  server.addVenue({ guidance: 'dedicated', openState: 'open', lat: 60.173 });
  await renderApp({ server });

  await openSuggestions();

  expect(await screen.findByText(/At least two different diners say/)).toBeOnTheScreen();
  expect(screen.getByText('Dedicated Gluten-Free')).toBeOnTheScreen();
  expect(screen.getByText('330 m')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.queryByText(HOURS_WARNING)).not.toBeOnTheScreen();
});

test('a suggestion with unknown hours is labelled', async () => {
  server.addVenue({ openState: 'unknown' });
  await renderApp({ server });

  await openSuggestions();

  expect(await screen.findByText(HOURS_WARNING)).toBeOnTheScreen();
});

test('a suggestion shows its cautions', async () => {
  server.addVenue({ cautions: [{ kind: 'no_cross_contact_controls', yesCount: 0, noCount: 1 }] });
  await renderApp({ server });

  await openSuggestions();

  await screen.findByText(HOURS_WARNING);
  expect(screen.getByText('Reported to have no cross-contact controls')).toBeOnTheScreen();
});

test('a failed refresh of an empty result shows the error', async () => {
  await renderApp({ server });
  await openSuggestions();
  await screen.findByText(/We leave out places that are closed/);
  await pressButton('Back');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ONE_HOUR_MS);
  server.failNext('GET /venues/suggestions', { status: 400, code: 'bad_request' });

  await openSuggestions();

  expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
});

test('the empty state says what is left out', async () => {
  await renderApp({ server });

  await openSuggestions();

  expect(await screen.findByText(/We leave out places that are closed/)).toBeOnTheScreen();
});

test('the empty state offers to clear active filters', async () => {
  server.addVenue();
  await renderApp({ server });
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Dedicated' }));
  await openSuggestions();
  await screen.findByText('Nothing to suggest right now');

  await userEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText(HOURS_WARNING)).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  server.addVenue();
  server.failNext('GET /venues/suggestions', 'network');
  await renderApp({ server });
  await openSuggestions();

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(HOURS_WARNING)).toBeOnTheScreen();
});

test('asks for a place when there is no origin', async () => {
  setDeviceLocation({ permission: 'denied' });
  await renderApp({ server });

  await openSuggestions();

  expect(await screen.findByRole('button', { name: 'Search for a place' })).toBeOnTheScreen();
});

test('gives every control a role and a label', async () => {
  server.addVenue({ openState: 'unknown' });
  await renderApp({ server });

  await openSuggestions();
  await screen.findByText(HOURS_WARNING);

  expect(findAccessibilityProblems()).toEqual([]);
});
