import { screen, userEvent, within } from '@testing-library/react-native';

import { pressButton, pressRadio } from './interactions';
import { renderApp } from './renderApp';

export function getAnswerOption(question, answer) {
  return within(screen.getByLabelText(question)).getByRole('radio', { name: answer });
}

export async function answerQuestion(question, answer) {
  await userEvent.press(getAnswerOption(question, answer));
}

/** Starts the app on the detail screen of `venue`, and waits for the venue to load. */
export async function renderVenueDetail({ venue, ...options }) {
  const app = await renderApp({ ...options, url: `crumbwise://venues/${venue.id}` });
  await screen.findByRole('button', { name: 'Why this level?' });
  return app;
}

/** Starts the app on a new report for `venue`, with the required meal chosen. */
export async function renderReportForm(options) {
  const app = await renderVenueDetail(options);
  await pressButton('Add experience');
  await pressRadio('Lunch');
  return app;
}

/** Opens the screen that the Profile row `name` leads to. */
export async function openFromProfile(name) {
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await pressButton(name);
}

/** Opens the screen that the item `name` of the tab bar's add menu leads to. */
export async function openFromAddMenu(name) {
  await pressButton('Add');
  await userEvent.press(
    within(screen.getByLabelText('Help the next diner')).getByRole('button', { name }),
  );
}
