import { screen } from '@testing-library/react-native';

import { buildMapPoint } from '../server/fixtures';
import { answerQuestion, openFromAddMenu } from '../support/contributions';
import { pressButton, pressRadio } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const PRACTICE_QUESTIONS = [
  'Is there a dedicated fryer?',
  'Is there a separate prep area?',
  'Were there cross-contact controls?',
  'Was the menu accurate?',
  'Were there gluten-free options?',
];

const server = setUpTestServer();

// The real guidance rule runs in the browser test of the same name.
test('acceptance check 2: a map point with one all-yes report is Well Prepared, with limited information', async () => {
  server.state.mapPoints.push(buildMapPoint({ name: 'Harbour Café', osmId: 'node/7' }));
  server.setAggregatesAfterNextReport({
    guidance: 'well_prepared',
    infoLevel: 'limited',
    reportCount: 1,
  });
  await renderApp({ server, user: server.addUser() });

  await openFromAddMenu('Add a venue');
  await pressButton('Harbour Café');
  await pressButton('Add venue');
  await pressButton('Add experience');
  await pressRadio('Lunch');
  await answerQuestion('Is the whole venue gluten-free?', 'No');
  for (const question of PRACTICE_QUESTIONS) await answerQuestion(question, 'Yes');
  await pressButton('Share experience');

  expect(await screen.findByRole('heading', { name: 'Well Prepared' })).toBeVisible();
  expect(screen.getByText('Limited information · 1 report')).toBeVisible();
  expect(server.state.venues).toMatchObject([{ osmId: 'node/7' }]);
  expect(server.state.reports).toMatchObject([
    {
      fullyGfVenue: 'no',
      dedicatedFryer: 'yes',
      separatePrep: 'yes',
      crossContactControls: 'yes',
      menuAccurate: 'yes',
      gfOptions: 'yes',
    },
  ]);
});
