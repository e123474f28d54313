import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { renderVenueDetail } from '../../../../test/support/contributions';
import { pressButton, pullToRefresh } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { useLocationStore } from '../../../stores/location';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const DISCLAIMER = /not certified or medical advice/;

const server = setUpTestServer();

async function renderVenue(overrides) {
  const venue = server.addVenue(overrides);
  await renderVenueDetail({ server, venue });
  return venue;
}

function addReports(venue, count) {
  for (let index = 1; index <= count; index += 1) {
    server.addReport({ venueId: venue.id, comment: `Comment ${index}` });
  }
}

test('says so when only the reports fail to refresh', async () => {
  await renderVenue();
  await screen.findByText('No experiences yet');
  server.failNext('GET /venues/:id/reports', 'network');

  await pullToRefresh();

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
});

test('the notice of a failed refresh loads the venue again', async () => {
  const venue = await renderVenue();
  server.failNext('GET /venues/:id', 'network');
  await pullToRefresh();
  server.updateVenue(venue.id, { guidance: 'higher_risk' });

  await pressButton(/Couldn’t refresh/);

  expect(await screen.findByRole('heading', { name: 'Higher Risk' })).toBeVisible();
});

test('all reports say so when they fail to refresh', async () => {
  const venue = server.addVenue();
  addReports(venue, 1);
  await renderVenueDetail({ server, venue });
  await pressButton('See all');
  await screen.findByText('All experiences');
  server.failNext('GET /venues/:id/reports', 'network');

  await pullToRefresh();

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
});

test('measures the distance from the diner, not from a searched place', async () => {
  const venue = await renderVenue();

  await act(() => {
    useLocationStore.getState().setPosition({ lat: venue.lat + 0.018, lng: venue.lng });
    useLocationStore.getState().selectPlace({ ...venue, label: 'Helsinki' });
  });

  expect(screen.getByText(/· 2(\.0)?\skm/)).toBeOnTheScreen();
});

test('shows the cautions beside the level', async () => {
  await renderVenue({ guidance: 'well_prepared', cautions: [{ kind: 'no_gf_options' }] });

  expect(screen.getByRole('heading', { name: 'Well Prepared' })).toBeVisible();
  expect(screen.getByText('Reported to have no gluten-free options')).toBeVisible();
});

test('shows the tally of a practice', async () => {
  const venue = server.addVenue({ reportCount: 5 });
  venue.tallies.dedicatedFryer = { yes: 4, no: 1, unsure: 0 };

  await renderVenueDetail({ server, venue });

  expect(screen.getByText('4 yes · 1 no')).toBeVisible();
});

test('says how many diners reported and how many reports are under review', async () => {
  await renderVenue({ contributorCount: 7, underReviewCount: 2 });

  expect(screen.getByText('7 diners')).toBeVisible();
  expect(screen.getByText('2 reports are under review and aren’t counted')).toBeVisible();
});

test('explains the level from the server’s figures', async () => {
  const venue = server.addVenue({ guidance: 'well_prepared', reportCount: 3 });
  Object.assign(venue.explanation, { weightedShare: 0.8, score: 0.8, scoredReportCount: 3 });
  await renderVenueDetail({ server, venue });

  await pressButton('Why this level?');

  expect(screen.getByText(/Across 3 reports.*80 points out of 100/)).toBeVisible();
});

test('shows the week’s hours', async () => {
  await renderVenue({
    openingHours: 'Mo 19:00-23:00',
    weekHours: [
      { date: '2026-08-17', intervals: [{ opens: '19:00', closes: '23:00' }] },
      { date: '2026-08-18', intervals: [] },
    ],
  });

  expect(screen.getByText('Monday').parent).toHaveTextContent('Monday19:00 – 23:00');
  expect(screen.getByText('Tuesday').parent).toHaveTextContent('TuesdayClosed');
});

test('shows hours that the server cannot evaluate as text', async () => {
  await renderVenue({ openingHours: 'ask at the bar' });

  expect(screen.getByText('ask at the bar')).toBeVisible();
});

test.each([
  ['Directions', expect.stringContaining('60.170000,24.940000')],
  ['Call', 'tel:+3589123456'],
  ['Website', 'https://example.org'],
])('%s opens its link', async (buttonName, expectedUrl) => {
  await renderVenue({ phone: '+358 9 123456', website: 'https://example.org' });

  await pressButton(buttonName);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('shares the venue’s public link', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const venue = await renderVenue();

  await pressButton('Share');

  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(venue.shareUrl) });
});

test('marks a closed venue and takes no new experience for it', async () => {
  await renderVenue({ isClosed: true });

  expect(screen.getByText('This venue has closed')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add experience' })).toBeNull();
});

test('marks a venue that was imported from OpenStreetMap', async () => {
  await renderVenue({ createdBy: 'openstreetmap' });

  expect(screen.getByText('Listed on OpenStreetMap')).toBeVisible();
});

test('shows the ten most recent reports, and loads the rest under See all', async () => {
  const venue = server.addVenue();
  addReports(venue, 11);
  await renderVenueDetail({ server, venue });
  expect(await screen.findAllByText(/^Comment/)).toHaveLength(10);

  await pressButton('See all');
  await fireEvent(screen.getByText('Comment 1'), 'endReached');

  await waitFor(() =>
    expect(server.requests.some(({ query }) => query.cursor === '10')).toBe(true),
  );
});

test('keeps a report that is too old to count under See all, with a mark', async () => {
  const venue = server.addVenue();
  server.addReport({ venueId: venue.id, isTooOld: true });
  await renderVenueDetail({ server, venue });
  await screen.findByText('Nothing recent');

  await pressButton('See all');

  expect(await screen.findByText(/no longer counts/)).toBeVisible();
});

test('keeps the disclaimer on screen when the venue fails to load, and retries', async () => {
  const venue = server.addVenue();
  server.setReachable(false);
  await renderApp({ server, url: `crumbwise://venues/${venue.id}` });
  await screen.findByText('We couldn’t load this');
  expect(screen.getByText(DISCLAIMER)).toBeVisible();

  server.setReachable(true);
  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: venue.name })).toBeVisible();
});

test('says that a linked venue does not exist', async () => {
  await renderApp({ server, url: `crumbwise://venues/${randomUUID()}` });

  expect(await screen.findByText('We can’t find this venue')).toBeVisible();
});

test('gives every control a role and a label', async () => {
  const venue = server.addVenue({ phone: '09 123456' });
  addReports(venue, 1);
  await renderVenueDetail({ server, venue });
  await screen.findByText('Comment 1');

  expect(findAccessibilityProblems()).toEqual([]);
});
