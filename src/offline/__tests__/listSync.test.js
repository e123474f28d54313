import { buildSubscription } from '../../../test/server/fixtures';
import { setUpDevice } from '../../../test/support/dataLayer';
import { setUpTestServer } from '../../../test/support/testServer';
import { addVenueToList, createList, deleteList, editList } from '../../hooks/lists';

const server = setUpTestServer();
const context = setUpDevice(server);
let device;
let user;

beforeEach(() => {
  ({ device, user } = context);
});

const getNames = (lists) => lists.map(({ name }) => name);

async function reconnect() {
  server.setAirplaneMode(false);
  await device.synchronize();
}

test('keeps the offline edits of two devices', async () => {
  const venue = server.addVenue();
  server.setAirplaneMode(true);
  await createList({ name: 'From this phone', icon: null, venueId: venue.id });
  server.addList(user, { name: 'From the tablet' });

  await reconnect();

  expect(server.getLists(user)).toMatchObject([
    { kind: 'favourites' },
    { name: 'From the tablet' },
    { name: 'From this phone', venueIds: [venue.id] },
  ]);
  expect(device.getLists()).toEqual(server.getLists(user));
});

test('keeps an offline edit through a restart', async () => {
  server.setAirplaneMode(true);
  await createList({ name: 'Rome', icon: null });

  await device.restart();

  expect(getNames(device.getLists())).toEqual(['Favourites', 'Rome']);
});

test('creates a list once when the response is lost', async () => {
  server.failNext('PUT /lists', 'lostResponse');

  await createList({ name: 'Rome', icon: null });
  await device.synchronize();

  expect(getNames(server.getLists(user))).toEqual(['Favourites', 'Rome']);
});

test('adds to the existing Favourites of an account that this device has not synced', async () => {
  const [existingVenue, newVenue] = [server.addVenue(), server.addVenue()];
  const otherUser = server.addUser();
  server.getLists(otherUser)[0].venueIds.push(existingVenue.id);
  server.setAirplaneMode(true);
  await device.signIn(otherUser);

  await addVenueToList(otherUser.id, newVenue.id);
  await reconnect();

  expect(server.getLists(otherUser)[0].venueIds).toEqual([newVenue.id, existingVenue.id]);
});

test('shows no list of the previous account', async () => {
  await createList({ name: 'Rome', icon: null });
  server.setAirplaneMode(true);
  await device.signOut();

  await device.signIn(server.addUser());

  expect(getNames(device.getLists())).toEqual(['Favourites']);
});

test('saves a rename without the new icon of a user who is no longer a Supporter', async () => {
  const list = server.addList(user, { icon: 'pizza' });
  await device.synchronize();

  await editList(list.id, { name: 'Renamed', icon: 'beach' });
  await device.synchronize();

  expect(server.getLists(user)[1]).toMatchObject({ name: 'Renamed', icon: 'pizza' });
});

describe('a list created offline while another device fills the free limit', () => {
  let venue;

  beforeEach(async () => {
    venue = server.addVenue();
    server.setAirplaneMode(true);
    await createList({ name: 'Sixth', icon: null, venueId: venue.id });
    await addVenueToList(user.id, venue.id);
    for (const name of ['A', 'B', 'C', 'D', 'E']) server.addList(user, { name });
    await reconnect();
  });

  test('stays on the device with its venues', () => {
    expect(getNames(server.getLists(user))).not.toContain('Sixth');
    expect(device.getLists().at(-1)).toMatchObject({ name: 'Sixth', venueIds: [venue.id] });
  });

  test('does not block other edits', () => {
    expect(server.getLists(user)[0].venueIds).toEqual([venue.id]);
  });

  test('is sent when another list is deleted', async () => {
    await deleteList(device.getLists()[1].id);
    await device.synchronize();

    expect(server.getLists(user).at(-1)).toMatchObject({ name: 'Sixth', venueIds: [venue.id] });
  });

  test('is sent when the user subscribes', async () => {
    Object.assign(user, buildSubscription());

    await device.synchronize();

    expect(getNames(server.getLists(user))).toContain('Sixth');
  });
});
