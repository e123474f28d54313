import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderReportForm, renderVenueDetail } from '../support/contributions';
import { pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Android sends the button to an open modal, and not to BackHandler. */
function pressBackButtonInModal() {
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  return fireEvent(modal, 'requestClose');
}

describe('the Android back button', () => {
  test('returns from a venue to Discover', async () => {
    await renderVenueDetail({ server, venue: server.addVenue() });

    await pressBackButton();

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  test('asks before it discards a report', async () => {
    await renderReportForm({ server, user: server.addUser(), venue: server.addVenue() });

    await pressBackButton();

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('returns from noting answers to the questions', async () => {
    await renderVenueDetail({ server, venue: server.addVenue() });
    await pressButton('Ask venue');
    await pressButton('Note answers');

    await pressBackButton();

    expect(await screen.findByRole('button', { name: 'Note answers' })).toBeOnTheScreen();
  });

  test('returns from the sign-in code to the email address', async () => {
    await renderVenueDetail({ server, venue: server.addVenue() });
    await pressButton('Add experience');
    await typeText('Email address', 'diner@example.org');
    await pressButton('Send code');
    await screen.findByText('Check your email');

    await pressBackButton();

    expect(await screen.findByDisplayValue('diner@example.org')).toBeOnTheScreen();
  });

  test('closes a sheet', async () => {
    await renderApp({ server });
    await pressButton('Add');

    await pressBackButtonInModal();

    expect(screen.queryByLabelText('Help the next diner')).toBeNull();
  });
});
