import { screen, waitFor } from '@testing-library/react-native';

import { openFromProfile, renderVenueDetail } from '../../../../test/support/contributions';
import { pressButton, pressRadio, typeText } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { signInThroughForm } from '../../../../test/support/signIn';
import { setUpTestServer } from '../../../../test/support/testServer';

const COMMENT = 'Ask for the blue menu';

const server = setUpTestServer();

async function openOptions({ user, ...reportFields }) {
  const venue = server.addVenue();
  const report = server.addReport({ venueId: venue.id, comment: COMMENT, ...reportFields });
  await renderVenueDetail({ server, venue, user });
  await pressButton('Options for this report');
  return report;
}

describe('another diner’s report', () => {
  test('a guest signs in and continues flagging', async () => {
    await openOptions({});

    await pressButton('Flag for a moderator');
    await signInThroughForm(server, 'ana@example.org');
    await pressRadio('Not dining information');
    await pressButton('Send flag');

    await waitFor(() => expect(server.state.flags).toMatchObject([{ reason: 'not_dining_info' }]));
  });

  test('a failed flag shows its error in the sheet', async () => {
    const report = await openOptions({ user: server.addUser() });
    server.failNext(`POST /reports/${report.id}/flag`, 'network');

    await pressButton('Flag for a moderator');
    await pressRadio('Spam');
    await pressButton('Send flag');

    expect(await screen.findByText(/Can’t reach Crumbwise/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
  });

  test('blocking hides the author’s words and keeps their answers', async () => {
    await openOptions({
      user: server.addUser(),
      userId: server.addUser().id,
      dedicatedFryer: 'no',
    });

    await pressButton('Block this contributor');
    await pressButton('Block');

    expect(await screen.findByText('Blocked contributor')).toBeVisible();
    expect(screen.queryByText(COMMENT)).toBeNull();
    expect(screen.getByText('No dedicated fryer')).toBeVisible();
  });

  test('a deleted author cannot be blocked', async () => {
    await openOptions({ userId: 'deleted' });

    expect(screen.queryByRole('button', { name: 'Block this contributor' })).toBeNull();
  });
});

describe('the diner’s own report', () => {
  beforeEach(async () => {
    const user = server.addUser();
    await openOptions({ user, userId: user.id });
  });

  test('cannot be flagged', () => {
    expect(screen.queryByRole('button', { name: 'Flag for a moderator' })).toBeNull();
  });

  test('shows an edit on the venue', async () => {
    await pressButton('Edit');
    await typeText('Anything else to know?', 'Ask for the green menu');
    await pressButton('Save changes');

    expect(await screen.findByText('Ask for the green menu')).toBeVisible();
  });

  test('leaves the venue when it is deleted', async () => {
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No experiences yet')).toBeVisible();
  });
});

describe('My reports', () => {
  test.each([
    ['visible', 'Public'],
    ['flagged', /^Under review/],
    ['hidden', 'Hidden by a moderator'],
  ])('shows that a report is %s', async (status, expectedText) => {
    const user = server.addUser();
    server.addReport({ venueId: server.addVenue().id, userId: user.id, status });
    await renderApp({ server, user });

    await openFromProfile('My reports');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('shows the empty state after the last report is deleted', async () => {
    const user = server.addUser();
    server.addReport({ venueId: server.addVenue().id, userId: user.id });
    await renderApp({ server, user });
    await openFromProfile('My reports');

    await pressButton('Options for this report');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No reports yet')).toBeVisible();
  });
});
