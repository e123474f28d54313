import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { setDeviceLocale } from '../../../../test/support/device';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

test('Apply sends every chosen filter to the server', async () => {
  await renderApp({ server });
  await press('button', 'Filters');

  await press('radio', 'Well Prepared or better');
  await press('radio', '10 km');
  for (const name of ['Open now', 'Has reports', 'Dedicated fryer', 'Separate prep area']) {
    await press('switch', name);
  }
  for (const name of ['Thai', 'Italian', 'Lunch', 'Vegan']) await press('checkbox', name);
  await press('button', 'Apply');

  await waitFor(() =>
    expect(server.requests.map(({ query }) => query)).toContainEqual({
      lat: '60.17',
      lng: '24.94',
      radius: '10',
      minGuidance: 'well_prepared',
      openNow: 'true',
      hasReports: 'true',
      dedicatedFryer: 'true',
      separatePrep: 'true',
      cuisine: ['italian', 'thai'],
      meal: 'lunch',
      diet: 'vegan',
    }),
  );
});

test('closing without Apply keeps the previous filters', async () => {
  await renderApp({ server });
  await press('button', 'Filters');
  await press('switch', 'Open now');

  await press('button', 'Close');

  expect(await screen.findByRole('checkbox', { name: 'Open now' })).not.toBeChecked();
});

test('Reset returns to the defaults', async () => {
  await renderApp({ server });
  await press('checkbox', 'Open now');
  await press('button', 'Filters, 1 active');

  await press('button', 'Reset');
  await press('button', 'Apply');

  expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

test('filters survive a restart', async () => {
  const { restartApp } = await renderApp({ server });
  await press('checkbox', 'Dedicated fryer');

  await restartApp();

  expect(await screen.findByRole('checkbox', { name: 'Dedicated fryer' })).toBeChecked();
});

test('distances are in miles on a US device', async () => {
  setDeviceLocale('en-US', 'us');
  await renderApp({ server });

  await press('button', 'Filters');

  expect(screen.getByRole('radio', { name: '3.1 mi' })).toBeChecked();
});

test('gives every control a role and a label', async () => {
  await renderApp({ server });

  await press('button', 'Filters');

  expect(findAccessibilityProblems()).toEqual([]);
});
