import { screen, waitFor } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { setDeviceLocale } from '../../../../test/support/device';
import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

test('Apply sends every chosen filter to the server', async () => {
  await renderApp({ server });
  await pressControl('button', 'Filters');

  await pressControl('radio', 'Well Prepared or better');
  await pressControl('radio', '10 km');
  for (const name of ['Open now', 'Has reports', 'Dedicated fryer', 'Separate prep area']) {
    await pressControl('switch', name);
  }
  for (const name of ['Thai', 'Italian', 'Lunch', 'Vegan']) await pressControl('checkbox', name);
  await pressControl('button', 'Apply');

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
  await pressControl('button', 'Filters');
  await pressControl('switch', 'Open now');

  await pressControl('button', 'Close');

  expect(await screen.findByRole('checkbox', { name: 'Open now' })).not.toBeChecked();
});

test('Reset returns to the defaults', async () => {
  await renderApp({ server });
  await pressControl('checkbox', 'Open now');
  await pressControl('button', 'Filters, 1 active');

  await pressControl('button', 'Reset');
  await pressControl('button', 'Apply');

  expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

test('filters survive a restart', async () => {
  const { restartApp } = await renderApp({ server });
  await pressControl('checkbox', 'Dedicated fryer');

  await restartApp();

  expect(await screen.findByRole('checkbox', { name: 'Dedicated fryer' })).toBeChecked();
});

test('distances are in miles on a US device', async () => {
  setDeviceLocale('en-US', 'us');
  await renderApp({ server });

  await pressControl('button', 'Filters');

  expect(screen.getByRole('radio', { name: '3.1 mi' })).toBeChecked();
});

test('gives every control a role and a label', async () => {
  await renderApp({ server });

  await pressControl('button', 'Filters');

  expect(findAccessibilityProblems()).toEqual([]);
});
