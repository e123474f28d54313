import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { LocationPreview } from '../../src/components/venue/LocationPreview';
import { getMapPage } from '../support/FakeWebView';
import { listAncestors } from '../support/elements';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderWithProviders } from '../support/renderWithProviders';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const isScrollView = ({ type }) => type === 'RCTScrollView';
const ignoresTouches = ({ props }) => StyleSheet.flatten(props.style)?.pointerEvents === 'none';

test("a drag on Discover's map reaches no scrolling ancestor", async () => {
  server.addVenue({ name: 'Forno Verde' });
  await renderApp({ server });
  await screen.findByText('Forno Verde');

  const ancestors = listAncestors(getMapPage());

  expect(ancestors.filter((node) => isScrollView(node) || ignoresTouches(node))).toEqual([]);
});

test('the map among the suggestions keeps its drags from the page that scrolls', async () => {
  server.addVenue();
  await renderApp({ server });

  await pressButton('Where should I eat?');
  await screen.findAllByText('Forno Verde');

  expect(listAncestors(getMapPage()).some(isScrollView)).toBe(true);
  expect(getMapPage().props.nestedScrollEnabled).toBe(true);
});

test("a drag on a form's map preview scrolls the page", async () => {
  await renderWithProviders(<LocationPreview lat={60.17} lng={24.94} />, { server });

  expect(listAncestors(await waitFor(getMapPage)).some(ignoresTouches)).toBe(true);
});
