import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { signInThroughForm } from '../../../../test/support/signIn';
import { setUpTestServer } from '../../../../test/support/testServer';
import { useAssistantStore } from '../../../stores/assistant';

const PREP_QUESTION = 'Do you prepare gluten-free food in a separate area?';
const PASTA_QUESTION =
  'Do you cook gluten-free pasta in fresh water, with its own pot and strainer?';
const PREP_FIELD = 'Is there a separate prep area?';
const CONTROLS_FIELD = 'Were there cross-contact controls?';
const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

const server = setUpTestServer();

async function answerQuestion(question, answer) {
  const group = await screen.findByLabelText(question);
  await userEvent.press(within(group).getByRole('radio', { name: answer }));
}

async function findSelectedAnswer(label) {
  const group = await screen.findByLabelText(label);
  return within(group).queryByRole('radio', { checked: true });
}

async function startNotingAtVenue({ user } = {}) {
  const venue = server.addVenue({ countryCode: 'IT', cuisines: ['italian'] });
  await renderApp({ server, user, url: `crumbwise://venues/${venue.id}` });
  await pressControl('button', 'Ask venue');
  await pressControl('button', 'Note answers');
  return venue;
}

async function addAnswerFromAskTab() {
  server.addVenue({ name: 'Forno Verde' });
  await renderApp({ server, user: server.addUser() });
  await pressControl('tab', 'Ask');
  await pressControl('button', 'Note answers');
  await answerQuestion(PREP_QUESTION, 'No');
  await pressControl('button', 'Add to report');
}

test('nothing can be added to a report before an answer is noted', async () => {
  await startNotingAtVenue();

  expect(await findSelectedAnswer(PREP_QUESTION)).toBeNull();
  expect(screen.getByRole('button', { name: 'Add to report' })).toBeDisabled();
});

test('the disclaimer stays on screen while answers are noted', async () => {
  await startNotingAtVenue();

  expect(screen.getByText(/always confirm with staff/)).toBeOnTheScreen();
});

test('only the answered question fills Add Experience', async () => {
  await startNotingAtVenue({ user: server.addUser() });

  await answerQuestion(PREP_QUESTION, 'Yes');
  await pressControl('button', 'Add to report');

  expect(await findSelectedAnswer(PREP_FIELD)).toHaveAccessibleName('Yes');
  expect(await findSelectedAnswer(CONTROLS_FIELD)).toBeNull();
});

test('an answer without a report field fills the comment', async () => {
  await startNotingAtVenue({ user: server.addUser() });

  await answerQuestion(PASTA_QUESTION, 'No');
  await pressControl('button', 'Add to report');

  expect(await screen.findByDisplayValue(`${PASTA_QUESTION} – No`)).toBeOnTheScreen();
});

test("a guest's answers fill Add Experience after sign-in", async () => {
  await startNotingAtVenue();
  await answerQuestion(PREP_QUESTION, 'No');

  await pressControl('button', 'Add to report');
  await signInThroughForm(server, 'traveller@example.org');

  expect(await findSelectedAnswer(PREP_FIELD)).toHaveAccessibleName('No');
});

test('answers remain after Done', async () => {
  await startNotingAtVenue();
  await answerQuestion(PREP_QUESTION, 'Yes');

  await pressControl('button', 'Done');
  await pressControl('button', 'Note answers');

  expect(await findSelectedAnswer(PREP_QUESTION)).toHaveAccessibleName('Yes');
});

test('Clear answers removes them', async () => {
  await startNotingAtVenue();
  await answerQuestion(PREP_QUESTION, 'Yes');

  await pressControl('button', 'Clear answers');

  expect(await findSelectedAnswer(PREP_QUESTION)).toBeNull();
});

test('answers from an earlier visit are discarded', async () => {
  const venue = await startNotingAtVenue();
  await answerQuestion(PREP_QUESTION, 'Yes');
  await pressControl('button', 'Done');
  const { updateDraft } = useAssistantStore.getState();
  await act(() => updateDraft(venue.id, { answeredAt: Date.now() - TWO_DAYS_MS }));

  await pressControl('button', 'Note answers');

  expect(await findSelectedAnswer(PREP_QUESTION)).toBeNull();
});

test('from the Ask tab, the answers fill Add Experience for the chosen venue', async () => {
  await addAnswerFromAskTab();

  await pressControl('button', /Forno Verde/);

  expect(await findSelectedAnswer(PREP_FIELD)).toHaveAccessibleName('No');
});

test('the Ask tab keeps its answers if no venue is chosen', async () => {
  await addAnswerFromAskTab();

  await pressControl('button', 'Close');
  await pressControl('button', 'Note answers');

  expect(await findSelectedAnswer(PREP_QUESTION)).toHaveAccessibleName('No');
});

test('the Ask tab does not offer passed-on answers for the next venue', async () => {
  await addAnswerFromAskTab();
  await pressControl('button', /Forno Verde/);
  await screen.findByLabelText(PREP_FIELD);

  await pressControl('button', 'Close');
  await pressControl('button', 'Discard');
  await pressControl('button', 'Back');
  await pressControl('button', 'Note answers');

  expect(await findSelectedAnswer(PREP_QUESTION)).toBeNull();
});

test('a new answer does not renew those that expired while the screen was open', async () => {
  const venue = await startNotingAtVenue();
  await answerQuestion(PREP_QUESTION, 'Yes');
  const answeredAt = Date.now() - TWO_DAYS_MS;
  await act(() => useAssistantStore.getState().updateDraft(venue.id, { answeredAt }));

  await answerQuestion(PASTA_QUESTION, 'No');

  expect(await findSelectedAnswer(PREP_QUESTION)).toBeNull();
});

test("a rewritten question does not inherit the previous question's answer", async () => {
  await renderApp({ server });
  await pressControl('tab', 'Ask');
  await pressControl('checkbox', 'My own');
  await fireEvent.changeText(
    screen.getByLabelText('Your own question'),
    'Is the bread gluten-free?',
  );
  await pressControl('button', 'Note answers');
  await answerQuestion('Is the bread gluten-free?', 'Yes');
  await pressControl('button', 'Done');

  await fireEvent.changeText(
    screen.getByLabelText('Your own question'),
    'Is the beer gluten-free?',
  );
  await pressControl('button', 'Note answers');

  expect(await findSelectedAnswer('Is the beer gluten-free?')).toBeNull();
});

test('every control has a role and a label', async () => {
  await startNotingAtVenue();

  expect(findAccessibilityProblems()).toEqual([]);
});
