import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildVenue, toVenueSummary } from '../../../../test/server/fixtures';
import { getMapState, panMap } from '../../../../test/support/FakeWebView';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { searchVenues } from '../../../api/search';
import { ResultsList } from '../ResultsList';

jest.mock('../ResultsList', () => ({
  ResultsList: jest.fn(jest.requireActual('../ResultsList').ResultsList),
}));
jest.mock('../../../api/search', () => {
  const searchApi = jest.requireActual('../../../api/search');
  return { ...searchApi, searchVenues: jest.fn(searchApi.searchVenues) };
});

const server = setUpTestServer();

test('panning the map does not re-render the list', async () => {
  server.addVenue({ name: 'Forno Verde' });
  server.addVenue({ name: 'Forest Cafe', lat: 60.5 });
  await renderApp({ server });
  await screen.findByText('Forno Verde');
  await act(async () => {});
  ResultsList.mockClear();

  await panMap({ lat: 60.5, lng: 24.94 });
  await waitFor(() => expect(getMapState().pins).toMatchObject([{ name: 'Forest Cafe' }]));

  expect(ResultsList).not.toHaveBeenCalled();
});

test('a list of 1,000 venues mounts at most two screenfuls of 9 rows', async () => {
  const items = Array.from({ length: 1000 }, (_, index) => ({
    ...toVenueSummary(buildVenue({ name: `Venue ${index}` })),
    distanceMeters: index,
  }));
  searchVenues.mockResolvedValueOnce({ items, nextCursor: null });
  await renderApp({ server });

  await screen.findByText('Venue 0');

  expect(screen.getAllByText(/^Venue \d+$/).length).toBeLessThanOrEqual(18);
});

test('the end of the list loads the next page', async () => {
  for (let index = 0; index < 51; index += 1) server.addVenue();
  await renderApp({ server });
  await screen.findByText('50+ nearby');

  await fireEvent(screen.getAllByText('Forno Verde')[0], 'endReached');

  expect(await screen.findByText('51 nearby')).toBeOnTheScreen();
});
