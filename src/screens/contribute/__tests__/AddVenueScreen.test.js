import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMapPoint } from '../../../../test/server/fixtures';
import { emitMapEvent, panMap } from '../../../../test/support/FakeWebView';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { openFromAddMenu } from '../../../../test/support/contributions';
import { pressButton, pressRadio, typeText } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { MapEvent } from '../../../map/protocol';

const PIN = { lat: 60.18, lng: 24.95 };

const server = setUpTestServer();

async function openAddMenuItem(name) {
  await renderApp({ server, user: server.addUser() });
  await openFromAddMenu(name);
}

async function enterVenue(name) {
  await pressButton('Enter details myself');
  await typeText('Name', name);
  await pressRadio('Bakery');
  await pressButton('Drop a pin on the map');
  await panMap(PIN);
  await pressButton('Use this spot');
}

async function submitVenue() {
  await pressButton('Add venue');
  await screen.findByRole('button', { name: 'Why this level?' });
  return server.state.venues.at(-1);
}

describe('from a map point', () => {
  async function selectMapPoint(overrides) {
    server.state.mapPoints.push(buildMapPoint(overrides));
    await openAddMenuItem('Add a venue');
    await pressButton('Harbour Café');
  }

  test('sends the point’s details', async () => {
    const details = {
      osmId: 'way/9',
      cuisines: ['west_african'],
      address: '1 Quay',
      openingHours: '24/7',
      phone: '09 123456',
    };
    await selectMapPoint(details);

    expect(await submitVenue()).toMatchObject(details);
  });

  test('keeps hours that the editor cannot represent', async () => {
    await selectMapPoint({ openingHours: 'Mo-Fr 09:00-17:00; PH off' });

    expect((await submitVenue()).openingHours).toBe('Mo-Fr 09:00-17:00; PH off');
  });

  test('opens the venue that the point already is', async () => {
    server.addVenue({ name: 'Harbour Kitchen', osmId: 'node/1' });

    await selectMapPoint({ osmId: 'node/1' });

    expect(await screen.findByRole('heading', { name: 'Harbour Kitchen' })).toBeVisible();
  });

  test('goes back from the new venue to where the diner started', async () => {
    await selectMapPoint();
    await submitVenue();

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeVisible();
  });
});

describe('by hand', () => {
  beforeEach(() => openAddMenuItem('Add a venue'));

  test('sends the name, the category and the pin', async () => {
    await enterVenue('  Almond Attic ');

    expect(await submitVenue()).toMatchObject({ name: 'Almond Attic', category: 'bakery', ...PIN });
  });

  test('advises setting the pin at the venue where the map has no streets', async () => {
    await pressButton('Enter details myself');
    await pressButton('Drop a pin on the map');

    await emitMapEvent(MapEvent.STREET_DETAIL_CHANGE, { isMissing: true });

    expect(screen.getByText(/Set the pin while you’re at the venue/)).toBeOnTheScreen();
  });

  test('asks for the name, the category and the pin', async () => {
    await pressButton('Enter details myself');

    await pressButton('Add venue');

    expect(await screen.findByText('Enter the venue’s name.')).toBeVisible();
    expect(screen.getByText('Choose a type of place.')).toBeVisible();
    expect(screen.getByText('Drop a pin where the venue is.')).toBeVisible();
  });

  test('sends the edited hours in OpenStreetMap syntax', async () => {
    await enterVenue('Almond Attic');

    await pressButton('Add opening hours');
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
    await pressButton('Closes at 17:00');
    await typeText('Date picker', '22:30');

    expect((await submitVenue()).openingHours).toBe('Tu-Fr 09:00-22:30');
  });

  test('gives every control a role and a label', async () => {
    await enterVenue('Almond Attic');
    await pressButton('Add opening hours');

    expect(findAccessibilityProblems()).toEqual([]);
  });

  describe('a duplicate', () => {
    beforeEach(async () => {
      server.addVenue({ name: 'Almond Attic', guidance: 'dedicated' });
      await enterVenue('Almond Attic');
      await pressButton('Add venue');
    });

    test('can be opened', async () => {
      await pressButton('Open existing venue');

      expect(await screen.findByRole('heading', { name: 'Dedicated Gluten-Free' })).toBeVisible();
    });

    test('can be renamed and sent again', async () => {
      await pressButton('Edit details');
      await typeText('Name', 'Almond Cellar');

      expect((await submitVenue()).name).toBe('Almond Cellar');
    });
  });
});

describe('on the way to an experience', () => {
  async function shareExperience() {
    await screen.findByText('How did it go?');
    await pressRadio('Lunch');
    await pressButton('Share experience');
  }

  test('a chosen venue takes the report and then opens', async () => {
    const venue = server.addVenue({ name: 'Forno Verde' });
    await openAddMenuItem('Add an experience');

    await pressButton('Forno Verde');
    await shareExperience();

    expect(await screen.findByRole('button', { name: 'Why this level?' })).toBeVisible();
    expect(server.state.reports).toMatchObject([{ venueId: venue.id }]);
  });

  test('a cached venue can be chosen offline', async () => {
    server.addVenue({ name: 'Café Verde' });
    await renderApp({ server, user: server.addUser() });
    await screen.findByText('Café Verde');
    await act(() => server.setAirplaneMode(true));

    await openFromAddMenu('Add an experience');
    await typeText('Search by name', 'cafe v');
    await screen.findByText('Venues on this phone');
    await pressButton('Café Verde');
    await shareExperience();

    expect(await screen.findByText('Your experience is queued')).toBeVisible();
  });

  test('a venue added offline takes a report, and both are sent on reconnect', async () => {
    await openAddMenuItem('Add an experience');
    await act(() => server.setAirplaneMode(true));

    await pressButton('Add a missing venue');
    await enterVenue('Almond Attic');
    await pressButton('Add venue');
    await shareExperience();
    await screen.findByRole('tab', { name: 'Discover' });
    await act(() => server.setAirplaneMode(false));

    await waitFor(() => expect(server.state.reports).toHaveLength(1));
    expect(server.state.reports[0].venueId).toBe(server.state.venues[0].id);
  });
});
