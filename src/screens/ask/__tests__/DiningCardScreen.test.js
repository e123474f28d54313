import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const server = setUpTestServer();

async function openCard() {
  await pressControl('tab', 'Ask');
  await pressControl('button', 'Dining card');
}

async function openCardOffline(languageName) {
  const app = await renderApp({ server });
  await act(() => server.setAirplaneMode(true));
  await openCard();
  await pressControl('button', 'Staff language: English');
  await pressControl('radio', languageName);
  return app;
}

test.each([
  ['I’m coeliac', 'Ho la celiachia.', 'I have coeliac disease.'],
  ['I avoid gluten', 'Non mangio glutine.', 'I avoid gluten.'],
  ['My child', 'Mio figlio / mia figlia ha la celiachia.', 'My child has coeliac disease.'],
])('the variant "%s" shows both languages offline', async (variant, title, translation) => {
  await openCardOffline('Italian');

  await pressControl('radio', variant);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(translation)).toBeOnTheScreen();
});

test('the card names the local hidden sources', async () => {
  await openCardOffline('Japanese');

  expect(screen.getByText(/醤油.+味噌、麦茶/)).toBeOnTheScreen();
});

test('a translated card is labelled as machine-translated', async () => {
  await openCardOffline('Finnish');

  expect(screen.getByText(/^Machine-translated/)).toBeOnTheScreen();
});

test("a card in the user's language does not repeat itself", async () => {
  await openCardOffline('English');

  expect(screen.getAllByText('I have coeliac disease.')).toHaveLength(1);
});

test('Arabic runs right to left above a left-to-right translation', async () => {
  await openCardOffline('Arabic');

  expect(screen.getByText(/^أعاني/)).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('I have coeliac disease.')).toHaveStyle({ writingDirection: 'ltr' });
});

test('the variant survives a restart', async () => {
  const { restartApp } = await openCardOffline('English');
  await pressControl('radio', 'My child');

  await restartApp();
  await openCard();

  expect(await screen.findByText('My child has coeliac disease.')).toBeOnTheScreen();
});

test('the card keeps the screen awake', async () => {
  useKeepAwake.mockClear();

  await openCardOffline('Greek');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('every control has a role and a label', async () => {
  await openCardOffline('Greek');

  expect(findAccessibilityProblems()).toEqual([]);
});
