import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSubscription } from '../../../../test/server/fixtures';
import { emitMapEvent, getMapState } from '../../../../test/support/FakeWebView';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressButton, pullToRefresh } from '../../../../test/support/interactions';
import { getListNames, openList, openVenue } from '../../../../test/support/lists';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

// Far from the device's position, so that Discover does not load these venues.
const ROME = { lat: 41.9, lng: 12.5 };
const NO_OPTIONS = { kind: 'no_gf_options', yesCount: 0, noCount: 1 };

const server = setUpTestServer();

async function renderList(venueOverrides, user = server.addUser()) {
  const venues = venueOverrides.map((overrides) => server.addVenue({ ...ROME, ...overrides }));
  server.addList(user, { name: 'Rome', venueIds: venues.map(({ id }) => id) });
  await renderApp({ server, user });
  await openList('Rome');
  if (venues.length > 0) await screen.findByText(venues[0].name);
  return { user, venues };
}

test('shows each venue with its badge and cautions', async () => {
  await renderList([{ guidance: 'some_safeguards', cautions: [NO_OPTIONS] }]);

  expect(screen.getByText('Some Safeguards')).toBeOnTheScreen();
  expect(screen.getByText(/no gluten-free options/i)).toBeOnTheScreen();
});

test('loads 500 venues in one request, and mounts few of them', async () => {
  await renderList(Array.from({ length: 500 }, (_, index) => ({ name: `Venue ${index}` })));

  expect(server.requests.filter(({ path }) => path === '/venues/lookup')).toHaveLength(1);
  expect(screen.getAllByText(/^Venue \d+$/).length).toBeLessThan(30);
});

test('says how to fill an empty list', async () => {
  await renderList([]);

  expect(await screen.findByText('Open a venue and choose Add to list.')).toBeOnTheScreen();
});

test('removes a venue, and Undo restores it at its index', async () => {
  const { user, venues } = await renderList([{ name: 'One' }, { name: 'Two' }, { name: 'Three' }]);
  const getStoredIds = () => server.getLists(user)[1].venueIds;

  await pressButton('Remove Two');
  await waitFor(() => expect(getStoredIds()).toHaveLength(2));
  expect(screen.queryByText('Two')).toBeNull();
  await pressButton('Undo');

  await waitFor(() => expect(getStoredIds()).toEqual(venues.map(({ id }) => id)));
});

test('lets a lapsed Supporter rename a list beyond the free limit', async () => {
  const user = server.addUser(buildSubscription(-1));
  for (const name of ['A', 'B', 'C', 'D', 'E']) server.addList(user, { name, icon: 'pizza' });
  await renderList([], user);

  await pressButton('Edit list');
  await fireEvent.changeText(screen.getByLabelText('List name'), 'Naples');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Naples' })).toBeOnTheScreen();
  await waitFor(() => expect(server.getLists(user).at(-1).name).toBe('Naples'));
});

test('deletes a list after a confirmation', async () => {
  const { user } = await renderList([]);

  await pressButton('Delete list');
  await pressButton('Delete');

  await waitFor(() => expect(getListNames()).toEqual(['Favourites']));
  await waitFor(() => expect(server.getLists(user)).toHaveLength(1));
});

test('offers neither rename nor delete for Favourites', async () => {
  await renderApp({ server, user: server.addUser() });

  await openList('Favourites');

  await screen.findByText('Tap the heart on any venue to keep it here.');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete) list$/ })).toBeNull();
});

test('says so when another device has deleted the open list', async () => {
  const { user } = await renderList([]);
  server.getLists(user).pop();

  await pullToRefresh();

  expect(await screen.findByText('This list isn’t here any more')).toBeOnTheScreen();
});

test('marks a venue whose level changed, until it is opened', async () => {
  const mark = 'Was Well Prepared when you last looked';
  const { venues } = await renderList([{ guidance: 'well_prepared' }]);
  server.updateVenue(venues[0].id, { guidance: 'higher_risk' });

  await pullToRefresh();
  expect(await screen.findByText(mark)).toBeOnTheScreen();
  await openVenue('Forno Verde');
  await pressButton('Back');

  await screen.findByRole('button', { name: 'Remove Forno Verde' });
  expect(screen.queryByText(mark)).toBeNull();
});

test('marks a venue that gained a caution', async () => {
  const { venues } = await renderList([{}]);
  server.updateVenue(venues[0].id, { cautions: [NO_OPTIONS] });

  await pullToRefresh();

  expect(await screen.findByText('New caution since you last looked')).toBeOnTheScreen();
});

test('shows the venues on the map, with a card for the pressed pin', async () => {
  const { venues } = await renderList([{ name: 'One' }, { name: 'Two', lat: 41.91 }]);

  await pressButton('Show on map');
  await waitFor(() => expect(getMapState().pins.map(({ name }) => name)).toEqual(['One', 'Two']));
  await emitMapEvent('pinPress', { ids: [venues[1].id] });

  expect(await screen.findByText('Two')).toBeOnTheScreen();
});

test('the map says so when its venues fail to refresh', async () => {
  await renderList([{ name: 'One' }]);
  await act(() => server.setReachable(false));
  await pullToRefresh();

  await pressButton('Show on map');

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
});

test('the map has a camera before its card is measured', async () => {
  await renderList([{ name: 'One' }]);

  await pressButton('Show on map');

  await waitFor(() => expect(getMapState().pins).toMatchObject([{ name: 'One' }]));
  expect(getMapState().camera).toBeDefined();
});

test('gives every control a role and a label', async () => {
  await renderList([{}]);

  expect(findAccessibilityProblems()).toEqual([]);
});
