import { act, screen, waitFor } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import {
  answerQuestion,
  getAnswerOption,
  renderReportForm,
  renderVenueDetail,
} from '../../../../test/support/contributions';
import { pressButton, pressRadio, typeText } from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { signInThroughForm } from '../../../../test/support/signIn';
import { setUpTestServer } from '../../../../test/support/testServer';
import { toIsoDate } from '../../../utils/dates';
import { AddExperienceScreen } from '../AddExperienceScreen';

const COMMENT_LABEL = 'Anything else to know?';
const COMMENT = 'Ask for the blue menu';
const FRYER_QUESTION = 'Is there a dedicated fryer?';

const server = setUpTestServer();
let user;
let venue;

beforeEach(() => {
  user = server.addUser();
  venue = server.addVenue();
});

async function renderFilledForm() {
  await renderReportForm({ server, venue, user });
  await typeText(COMMENT_LABEL, COMMENT);
}

const waitForReports = (expectedReports) =>
  waitFor(() => expect(server.state.reports).toMatchObject(expectedReports));

test('shows the shared experience on the venue', async () => {
  await renderFilledForm();

  await pressButton('Share experience');

  expect(await screen.findByText(COMMENT)).toBeVisible();
  expect(screen.queryByText('How did it go?')).toBeNull();
});

test('sends skipped questions as unsure and today as the visit date', async () => {
  await renderFilledForm();

  await pressButton('Share experience');

  await waitForReports([
    {
      visitDate: toIsoDate(new Date()),
      dedicatedFryer: 'unsure',
      staffKnowledge: null,
      reaction: null,
    },
  ]);
});

test('clears an optional answer that is pressed again', async () => {
  await renderFilledForm();

  await pressRadio('Mild');
  await pressRadio('Mild');

  expect(screen.getByRole('radio', { name: 'Mild' })).not.toBeChecked();
});

test('asks for the meal', async () => {
  await renderVenueDetail({ server, venue, user });
  await pressButton('Add experience');

  await pressButton('Share experience');

  expect(await screen.findByText('Choose a meal.')).toBeVisible();
});

test('starts from the answers that were noted with the assistant', async () => {
  const params = { venueId: venue.id, venueName: venue.name, prefill: { dedicatedFryer: 'no' } };

  await renderWithProviders(<AddExperienceScreen route={{ params }} />, { server, user });

  expect(getAnswerOption(FRYER_QUESTION, 'No')).toBeChecked();
  expect(getAnswerOption('Was the menu accurate?', 'Unsure')).not.toBeChecked();
});

test('shows a refusal beside its field', async () => {
  await renderFilledForm();
  server.failNext('POST /reports', {
    status: 422,
    code: 'abusive_text',
    fields: { comment: ['Refused.'] },
  });

  await pressButton('Share experience');

  expect(await screen.findByText('Please reword that without abusive language.')).toBeVisible();
});

test('keeps the form through an expired session', async () => {
  await renderFilledForm();
  server.expireSessions();

  await pressButton('Share experience');
  await signInThroughForm(server, user.authId);
  await pressButton('Share experience');

  await waitForReports([{ comment: COMMENT }]);
});

test('edits a queued report before it is sent', async () => {
  await renderFilledForm();
  await act(() => server.setAirplaneMode(true));
  await pressButton('Share experience');
  await pressButton(/Your experience is queued/);
  await pressButton(/^Edit/);
  expect(await screen.findByLabelText(COMMENT_LABEL)).toHaveDisplayValue(COMMENT);

  await answerQuestion(FRYER_QUESTION, 'Yes');
  await pressButton('Share experience');
  await act(() => server.setAirplaneMode(false));

  await waitForReports([{ comment: COMMENT, dedicatedFryer: 'yes' }]);
});

test('offers to edit the earlier report of the same date, with the new answers filled in', async () => {
  server.addReport({
    venueId: venue.id,
    userId: user.id,
    visitDate: toIsoDate(new Date()),
    dedicatedFryer: 'yes',
  });
  await renderFilledForm();

  await pressButton('Share experience');
  await pressButton('Edit that experience');
  await pressButton('Save changes');

  await waitForReports([{ dedicatedFryer: 'yes', comment: COMMENT }]);
});

test('gives every control a role and a label', async () => {
  await renderFilledForm();

  expect(findAccessibilityProblems()).toEqual([]);
});

describe('when the server is unreachable', () => {
  beforeEach(async () => {
    await renderFilledForm();
    server.failNext('POST /reports', 'network');
    await pressButton('Share experience');
    await screen.findByText(/Can’t reach Crumbwise/);
  });

  test('keeps the form and sends it from the retry toast', async () => {
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(COMMENT);

    await pressButton('Try again');

    await waitForReports([{ comment: COMMENT }]);
  });

  test('Send later hands the report to the queue', async () => {
    await pressButton('Close');
    await pressButton('Send later');

    await waitForReports([{ comment: COMMENT }]);
  });

  test('Discard removes the report from the queue', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await screen.findByRole('button', { name: 'Why this level?' });

    expect(screen.queryByText(/queued/)).toBeNull();
    expect(server.state.reports).toEqual([]);
  });
});

describe('closing the form', () => {
  test('needs no question before anything is entered', async () => {
    await renderVenueDetail({ server, venue, user });
    await pressButton('Add experience');

    await pressButton('Close');

    expect(screen.queryByText('How did it go?')).toBeNull();
  });

  test('Keep editing keeps the text', async () => {
    await renderFilledForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(COMMENT);
  });

  test('Discard returns to the venue', async () => {
    await renderFilledForm();

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Why this level?' })).toBeVisible();
  });
});
