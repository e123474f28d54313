import { screen, waitFor } from '@testing-library/react-native';

import { buildCorrection } from '../../../../test/server/fixtures';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressButton, pressRadio, typeText } from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { setUpTestServer } from '../../../../test/support/testServer';
import { ModerationScreen } from '../ModerationScreen';

const server = setUpTestServer();

function addReport(status, comment = 'Cheap watches') {
  return server.addReport({ venueId: server.addVenue().id, status, comment });
}

function renderModeration(role = 'moderator') {
  return renderWithProviders(<ModerationScreen />, {
    server,
    user: server.addUser({ role, displayName: 'Robin' }),
  });
}

async function renderCorrection(overrides) {
  const correction = buildCorrection(overrides);
  server.state.corrections.push(correction);
  await renderModeration();
  await pressRadio('Corrections');
  return correction;
}

test('is not shown to a diner', async () => {
  await renderModeration('diner');

  expect(screen.getByText('For moderators only')).toBeVisible();
});

test('shows a failed load as an error, not as an empty queue', async () => {
  server.failNext('GET /moderation/queue', 'network');

  await renderModeration();

  expect(await screen.findByText('We couldn’t load this')).toBeVisible();
});

test('moves a report to Hidden, with who hid it', async () => {
  addReport('flagged');
  await renderModeration();

  await pressButton('Hide');
  await screen.findByText('All clear');
  await pressRadio('Hidden');

  expect(await screen.findByText(/^Hidden by Robin · today/)).toBeVisible();
});

test('restores a flagged report', async () => {
  const report = addReport('flagged');
  await renderModeration();

  await pressButton('Restore');

  await screen.findByText('All clear');
  expect(report.status).toBe('visible');
});

test('finds a hidden report and restores it', async () => {
  addReport('hidden');
  const report = addReport('hidden', 'The fryer is shared');
  await renderModeration();
  await pressRadio('Hidden');

  await typeText('Search venue, author or text', 'fryer');
  await screen.findByText('The fryer is shared');
  await waitFor(() => expect(screen.queryByText('Cheap watches')).toBeNull());
  await pressButton('Restore');

  await screen.findByText('No hidden report matches');
  expect(report.status).toBe('visible');
});

test('suspends an author after a confirmation', async () => {
  addReport('flagged');
  await renderModeration();

  await pressButton('Suspend author');
  await pressButton('Suspend');

  expect(await screen.findByText('Author suspended')).toBeVisible();
});

test('lifts a suspension', async () => {
  server.state.suspendedUserIds.add(addReport('flagged').userId);
  await renderModeration();

  await pressButton('Lift suspension');
  await pressButton('Lift');

  expect(await screen.findByRole('button', { name: 'Suspend author' })).toBeVisible();
});

test('shows a proposed edit beside the current details', async () => {
  await renderCorrection({
    kind: 'wrong_details',
    changes: { name: 'Forno Rosso', openingHours: 'Sa-Su 10:00-16:00' },
  });

  expect(await screen.findByText('Forno Rosso')).toBeVisible();
  expect(screen.getByLabelText('Was: Forno Verde')).toBeVisible();
  expect(screen.getByText('Sat, Sun: 10:00 – 16:00')).toBeVisible();
});

test('applies a correction after a confirmation', async () => {
  const correction = await renderCorrection({ kind: 'closed' });

  await pressButton('Close venue');
  await pressButton('Confirm');

  await screen.findByText('No open corrections');
  expect(correction.status).toBe('applied');
});

test('dismisses a correction', async () => {
  const correction = await renderCorrection();

  await pressButton('Dismiss');

  await screen.findByText('No open corrections');
  expect(correction.status).toBe('dismissed');
});

test('drops a correction that another moderator has resolved', async () => {
  const correction = await renderCorrection();
  await screen.findByText('Reported as closed');
  correction.status = 'applied';

  await pressButton('Dismiss');

  expect(
    await screen.findByText('Another moderator has already dealt with this.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('No open corrections')).toBeVisible();
});

test('gives every control a role and a label', async () => {
  addReport('flagged');
  await renderModeration();
  await screen.findByText('Cheap watches');

  expect(findAccessibilityProblems()).toEqual([]);
});
