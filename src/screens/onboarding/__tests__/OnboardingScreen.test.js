import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { pressButton } from '../../../../test/support/interactions';
import { setDeviceLocation } from '../../../../test/support/location';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { useLocationStore } from '../../../stores/location';

const server = setUpTestServer();

const findDiscoverTab = () => screen.findByRole('tab', { name: 'Discover' });

function swipeCard(translationX) {
  const gesture = getByGestureTestId('onboarding-swipe');
  return act(() => fireGestureHandler(gesture, [{ translationX }]));
}

async function openDisclaimerCard(options) {
  const app = await renderApp({ server, isOnboarded: false, ...options });
  await pressButton('Next');
  return app;
}

async function openLocationCard(options) {
  const app = await openDisclaimerCard(options);
  await userEvent.press(screen.getByRole('checkbox', { name: 'I understand' }));
  await pressButton('Next');
  return app;
}

test('the next button does not pass an unacknowledged disclaimer', async () => {
  await openDisclaimerCard();

  await pressButton('Next');

  expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
});

test('a swipe does not pass an unacknowledged disclaimer', async () => {
  await openDisclaimerCard();

  await swipeCard(-100);

  expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
});

test('a swipe towards the end returns to the previous card', async () => {
  await openDisclaimerCard();

  await swipeCard(100);

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test("the platform's back control returns to the previous card", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openDisclaimerCard();

  if (Platform.OS === 'android') await act(() => addEventListener.mock.lastCall[1]());
  else await pressButton('Back');

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('allowing location opens Discover', async () => {
  setDeviceLocation({ permission: 'undetermined', promptAnswer: 'granted' });
  await openLocationCard();

  await pressButton('Use my location');

  expect(await findDiscoverTab()).toBeSelected();
});

test('denying location offers a postal code instead', async () => {
  setDeviceLocation({ permission: 'undetermined', promptAnswer: 'blocked' });
  await openLocationCard();
  await pressButton('Use my location');

  await fireEvent.changeText(await screen.findByLabelText('Town or postcode'), '00100');
  await pressButton('00100 Helsinki');

  expect(await findDiscoverTab()).toBeSelected();
  expect(useLocationStore.getState().place).toMatchObject({ lat: 60.1699, lng: 24.9384 });
});

test('onboarding does not repeat after a restart', async () => {
  const { restartApp } = await openLocationCard();
  await pressButton('Enter a place instead');
  await pressButton('Skip for now');

  await restartApp();

  expect(await findDiscoverTab()).toBeSelected();
});

test('a link that starts a fresh install opens after onboarding', async () => {
  const venue = server.addVenue({ name: 'Forno Verde', lat: 0, lng: 0 });
  await openLocationCard({ url: `crumbwise://venues/${venue.id}` });

  await pressButton('Use my location');

  expect(await screen.findByText('Forno Verde')).toBeOnTheScreen();
});

test('every control of the disclaimer card has a role and a label', async () => {
  await openDisclaimerCard();

  expect(findAccessibilityProblems()).toEqual([]);
});
