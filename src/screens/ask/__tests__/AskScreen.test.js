import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../../../test/support/interactions';
import { setDeviceLocation } from '../../../../test/support/location';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

const ITALIAN_QUESTION = 'Preparate i piatti senza glutine in una zona separata?';
const ENGLISH_QUESTION = /Do you prepare gluten-free food in a separate/;

const server = setUpTestServer();

test("starts in the language of the nearest venue's country", async () => {
  server.addVenue({ countryCode: 'IT' });
  await renderApp({ server });

  await pressControl('tab', 'Ask');

  expect(await screen.findByText(ITALIAN_QUESTION)).toBeOnTheScreen();
});

test("starts in the language of the chosen place's country", async () => {
  setDeviceLocation({ permission: 'denied' });
  await renderApp({ server });
  await pressButton('Search for a place');
  await typeText('Town or postcode', 'Rome');
  await pressButton('Rome');

  await pressControl('tab', 'Ask');

  expect(await screen.findByText(ITALIAN_QUESTION)).toBeOnTheScreen();
});

test("starts in the user's language when the country is unknown", async () => {
  await renderApp({ server });

  await pressControl('tab', 'Ask');

  expect(await screen.findByText(ENGLISH_QUESTION)).toBeOnTheScreen();
  expect(screen.queryByText(/machine-translated/i)).toBeNull();
});
