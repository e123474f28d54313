import { act, screen } from '@testing-library/react-native';

import { buildVenue } from '../../../../test/server/fixtures';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { VenueCard } from '../VenueCard';

const MONDAY_NOON = '2026-08-17T12:00:00+03:00';

const renderCard = (overrides) => renderWithProviders(<VenueCard venue={buildVenue(overrides)} />);

afterEach(() => jest.useRealTimers());

test('shows every caution with the level', async () => {
  await renderCard({
    guidance: 'dedicated',
    cautions: [
      { kind: 'significant_reaction', lastVisitDate: '2026-12-01' },
      { kind: 'no_gf_options' },
    ],
  });

  expect(screen.getByText('Dedicated Gluten-Free')).toBeVisible();
  expect(screen.getByText('Significant reaction reported in December')).toBeVisible();
  expect(screen.getByText('Reported to have no gluten-free options')).toBeVisible();
});

test('marks an imported venue without reports as listed on OpenStreetMap', async () => {
  await renderCard({ createdBy: 'openstreetmap' });

  expect(screen.getByText('Listed on OpenStreetMap')).toBeVisible();
});

test('shows a cuisine that has no translation as words', async () => {
  await renderCard({ cuisines: ['west_african'] });

  expect(screen.getByText(/^West african/)).toBeVisible();
});

describe('opening status', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse(MONDAY_NOON) }));

  test.each([
    ['Open until 23:00', { openState: 'open', nextChangeAt: '2026-08-17T23:00:00+03:00' }],
    ['Open', { openState: 'open', nextChangeAt: null }],
    ['Closed until 17:00', { openState: 'closed', nextChangeAt: '2026-08-17T17:00:00+03:00' }],
    ['Closed until Tue 11:00', { openState: 'closed', nextChangeAt: '2026-08-18T11:00:00+03:00' }],
    ['Closed now', { openState: 'closed', nextChangeAt: '2026-10-01T11:00:00+03:00' }],
    ['Hours unknown', { openState: 'unknown' }],
    ['Permanently closed', { openState: 'open', isClosed: true }],
  ])('shows "%s"', async (expectedText, overrides) => {
    await renderCard(overrides);

    expect(screen.getByText(`Restaurant · ${expectedText}`)).toBeVisible();
  });

  test('becomes unknown on screen once the next change has passed', async () => {
    await renderCard({ openState: 'open', nextChangeAt: '2026-08-17T12:01:00+03:00' });

    await act(() => jest.advanceTimersByTime(70_000));

    expect(screen.getByText('Hours unknown')).toBeVisible();
  });
});
