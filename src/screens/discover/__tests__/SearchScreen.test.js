import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getMapState } from '../../../../test/support/FakeWebView';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { searchPlaces } from '../../../api/geo';
import { searchVenues } from '../../../api/search';
import { useFiltersStore } from '../../../stores/filters';

jest.mock('../../../api/geo', () => ({
  searchPlaces: jest.fn(jest.requireActual('../../../api/geo').searchPlaces),
}));

jest.mock('../../../api/search', () => {
  const actual = jest.requireActual('../../../api/search');
  return { ...actual, searchVenues: jest.fn(actual.searchVenues) };
});

const server = setUpTestServer();

const SEARCH_LABEL = 'Search venue, town or postcode';
const FAR_FROM_ORIGIN = { lat: 60.4 };

const getSearchField = () => screen.getByPlaceholderText('Venue, town or postcode');

async function searchFor(query, options) {
  await pressButton(SEARCH_LABEL);
  await userEvent.type(getSearchField(), query, options);
}

test('groups the results into venues and places', async () => {
  server.addVenue({ name: 'Romeo Pizza' });
  await renderApp({ server });

  await searchFor('rom');

  expect(await screen.findByRole('heading', { name: 'Venues' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Places' })).toBeOnTheScreen();
});

test('a cuisine typed in any case becomes a filter', async () => {
  await renderApp({ server });
  await searchFor('PIZ');

  await pressButton('Pizza');

  await pressButton('Filters, 1 active');
  expect(await screen.findByRole('checkbox', { name: 'Pizza' })).toBeChecked();
});

test('a typed diet is added to the chosen ones', async () => {
  await renderApp({ server });
  await act(() => useFiltersStore.getState().updateFilters({ diet: ['gluten_free'] }));
  await searchFor('vegan');

  await pressButton('Vegan');

  expect(await screen.findByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
});

test('a town named in full comes before a venue that matches only as a typo', async () => {
  const venue = { ...server.addVenue({ name: 'Tea Room' }), distanceMeters: 100 };
  await renderApp({ server });
  await screen.findByText('Tea Room');
  searchVenues.mockResolvedValueOnce({ items: [venue], nextCursor: null });
  await pressButton(SEARCH_LABEL);

  await userEvent.paste(getSearchField(), 'Rome');

  await screen.findByRole('heading', { name: 'Venues' });
  await screen.findByRole('heading', { name: 'Places' });
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Places');
});

test('a place shows its region and country', async () => {
  await renderApp({ server });

  await searchFor('02210');

  expect(await screen.findByText('Massachusetts, United States')).toBeOnTheScreen();
});

test('a chosen place recentres the map', async () => {
  await renderApp({ server });
  await searchFor('rome');

  await pressButton('Rome');

  expect(await screen.findByText('Within 5 km of Rome')).toBeOnTheScreen();
  expect(getMapState().camera).toMatchObject({ lat: 41.8919, lng: 12.5113 });
});

test('venue results use the filters', async () => {
  await renderApp({ server });
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Open now' }));

  await searchFor('forno');

  await screen.findByText('Nothing found for “forno”');
  expect(server.requests.map(({ query }) => query)).toContainEqual(
    expect.objectContaining({ q: 'forno', openNow: 'true', radius: '5' }),
  );
});

test('offers a match that only the filters or the radius hide', async () => {
  server.addVenue({ name: 'Forest Cafe', ...FAR_FROM_ORIGIN });
  await renderApp({ server });
  await searchFor('forest');

  await userEvent.press(await screen.findByText('Show 1 venue outside your filters or distance'));

  expect(screen.getByText('Forest Cafe')).toBeOnTheScreen();
});

test('a late response does not replace a newer one', async () => {
  const lateResponse = Promise.withResolvers();
  searchPlaces.mockClear().mockReturnValueOnce(lateResponse.promise);
  await renderApp({ server });
  await searchFor('r');
  await waitFor(() => expect(searchPlaces).toHaveBeenCalled());
  await userEvent.type(getSearchField(), 'ome');
  await screen.findByText('Rome');

  const riga = {
    name: 'Riga',
    region: null,
    countryCode: 'LV',
    lat: 57,
    lng: 24,
    postalCode: null,
  };
  await act(async () => lateResponse.resolve([riga]));

  expect(screen.getByText('Rome')).toBeOnTheScreen();
  expect(screen.queryByText('Riga')).not.toBeOnTheScreen();
});

test('an unknown postal code suggests the town', async () => {
  await renderApp({ server });

  await searchFor('99999');

  expect(await screen.findByText(/Try the name of the town/)).toBeOnTheScreen();
});

test('a failed search is an error, not an empty result', async () => {
  await renderApp({ server });
  server.setReachable(false);

  await searchFor('rome');

  expect(await screen.findByText(/Can’t reach Crumbwise/)).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing found/)).not.toBeOnTheScreen();
});

test('a failed search offers the matching venues that the phone has stored', async () => {
  server.addVenue({ name: 'Forno Verde' });
  await renderApp({ server });
  await screen.findByText('Forno Verde');
  server.setReachable(false);

  await searchFor('forno');

  expect(await screen.findByRole('heading', { name: 'Stored on this phone' })).toBeOnTheScreen();
  expect(screen.getByText('Forno Verde')).toBeOnTheScreen();
});

describe('recent searches', () => {
  test('survive a restart', async () => {
    const { restartApp } = await renderApp({ server });
    await searchFor('rome');
    await pressButton('Rome');

    await restartApp();
    await pressButton(SEARCH_LABEL);

    expect(screen.getByRole('button', { name: 'Rome' })).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await renderApp({ server });
    await searchFor('rome');
    await pressButton('Rome');
    await pressButton(SEARCH_LABEL);

    await pressButton('Clear recent searches');

    expect(screen.queryByRole('button', { name: 'Rome' })).not.toBeOnTheScreen();
  });
});

test('gives every control a role and a label', async () => {
  server.addVenue({ name: 'Romeo Pizza' });
  await renderApp({ server });

  await searchFor('rom');
  await screen.findByRole('heading', { name: 'Venues' });

  expect(findAccessibilityProblems()).toEqual([]);
});
