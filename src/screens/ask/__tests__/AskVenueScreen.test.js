import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { buildVenue } from '../../../../test/server/fixtures';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { waitForCacheWrite } from '../../../../test/support/cache';
import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PREP_QUESTION = 'Preparate i piatti senza glutine in una zona separata?';
const DISPUTE_BADGE = 'Diners disagree on cross-contact here';

const server = setUpTestServer();

const countAssistRequests = () => server.requests.filter(({ path }) => path === '/assist').length;

/** Opens Ask Venue for an Italian venue whose diners disagree on cross-contact controls. */
async function openAskVenue() {
  const tallies = { ...buildVenue().tallies, crossContactControls: { yes: 2, no: 1, unsure: 0 } };
  const venue = server.addVenue({ countryCode: 'IT', tallies });
  const url = `crumbwise://venues/${venue.id}`;
  const app = await renderApp({ server, url });
  await pressControl('button', 'Ask venue');

  async function reopenAfterRestart() {
    await app.restartApp({ url });
    await pressControl('button', 'Ask venue');
  }
  return { reopenAfterRestart };
}

async function openLoadedAskVenue() {
  const app = await openAskVenue();
  await screen.findByText(DISPUTE_BADGE);
  return app;
}

test("a guest sees each question in the venue's language and in their own", async () => {
  await openLoadedAskVenue();

  expect(screen.getByText(PREP_QUESTION)).toBeOnTheScreen();
  expect(screen.getByText(/Do you prepare gluten-free food in a separate/)).toBeOnTheScreen();
});

test('the disputed question comes first', async () => {
  await openLoadedAskVenue();

  expect(screen.getAllByText(/senza glutine/)[0]).toHaveTextContent(/utensili puliti/);
});

test('the questions are labelled as machine-translated', async () => {
  await openLoadedAskVenue();

  expect(screen.getByText(/^Machine-translated/)).toBeOnTheScreen();
});

test('with no topic, the screen asks for one and keeps the disclaimer', async () => {
  await openLoadedAskVenue();

  await pressControl('checkbox', 'Prep areas');

  expect(screen.getByText('What would you like to know?')).toBeOnTheScreen();
  expect(screen.getByText(/always confirm with staff/)).toBeOnTheScreen();
});

test("the staff's language can be changed", async () => {
  await openLoadedAskVenue();

  await pressControl('button', 'Staff language: Italian');
  await pressControl('radio', 'Japanese');

  expect(
    screen.getByText('グルテンフリーの料理は、別の場所で調理していますか？'),
  ).toBeOnTheScreen();
});

test("the user's own question is shown as typed, without a request", async () => {
  await openLoadedAskVenue();
  const requestCount = countAssistRequests();

  await pressControl('checkbox', 'My own');
  await userEvent.type(screen.getByLabelText('Your own question'), 'any GF beer?');

  expect(screen.getByText('any GF beer?')).toBeOnTheScreen();
  expect(countAssistRequests()).toBe(requestCount);
});

test("Copy takes the questions in the staff's language", async () => {
  await openLoadedAskVenue();

  await pressControl('button', 'Copy');

  expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining(`2. ${PREP_QUESTION}`));
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
});

test('Share sends the whole message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openLoadedAskVenue();

  await pressControl('radio', 'Send a message');
  await pressControl('button', 'Share');

  expect(share).toHaveBeenLastCalledWith({
    message: expect.stringMatching(/^Buongiorno.+zona separata.+Grazie mille/s),
  });
});

test('a failed Share suggests copying', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity found'));
  await openLoadedAskVenue();

  await pressControl('button', 'Share');

  expect(await screen.findByText(/You can copy the text instead/)).toBeOnTheScreen();
});

test("retrying after a failure shows the server's questions", async () => {
  server.failNext('POST /assist', { status: 500, code: 'internal_error' });
  await openAskVenue();

  await pressControl('button', /Tap to try again/);

  expect(await screen.findByText(DISPUTE_BADGE)).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const { reopenAfterRestart } = await openLoadedAskVenue();
  await pressControl('checkbox', 'My own');
  await fireEvent.changeText(screen.getByLabelText('Your own question'), 'any GF beer?');
  await pressControl('radio', 'Send a message');

  await reopenAfterRestart();

  expect(await screen.findByText(/^Buongiorno.+3\. any GF beer\?/s)).toBeOnTheScreen();
});

test("the server's questions are available offline after a restart", async () => {
  const { reopenAfterRestart } = await openLoadedAskVenue();
  await waitForCacheWrite();
  await act(() => server.setAirplaneMode(true));

  await reopenAfterRestart();

  await screen.findByText('Showing questions from your phone');
  expect(screen.getByText(DISPUTE_BADGE)).toBeOnTheScreen();
});

test('every control has a role and a label', async () => {
  await openLoadedAskVenue();
  await pressControl('checkbox', 'My own');

  await waitFor(() => expect(findAccessibilityProblems()).toEqual([]));
});
