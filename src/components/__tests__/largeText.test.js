import { screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../../../test/support/renderApp';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => setFontScale(2));

/** Returns the distinct scale limits of the text that a screen reader can reach. */
function getFontScaleLimits() {
  const limits = screen
    .getAllByText(/./)
    .map(({ props }) => (props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier));
  return [...new Set(limits)];
}

async function openVenue() {
  const venue = server.addVenue({ name: 'Forno Verde', lat: 0, lng: 0 });
  await renderApp({ server, url: `crumbwise://venues/${venue.id}` });
  await screen.findByRole('heading', { name: 'Forno Verde' });
}

function getVenueScrollView() {
  const scrollViews = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  return scrollViews.find((view) => within(view).queryByRole('heading', { name: 'Forno Verde' }));
}

test.each(['Discover', 'Saved', 'Ask', 'Profile'])(
  'all text of the %s tab scales to double size',
  async (name) => {
    await renderApp({ server });

    await userEvent.press(screen.getByRole('tab', { name }));

    expect(getFontScaleLimits()).toEqual([2]);
  },
);

test('all text of a venue scales to double size', async () => {
  await openVenue();

  expect(getFontScaleLimits()).toEqual([2]);
});

test('the tab bar labels only the selected tab', async () => {
  await renderApp({ server });

  const labeledTabs = screen.getAllByRole('tab').filter((tab) => within(tab).queryByText(/./));

  expect(labeledTabs).toEqual([screen.getByRole('tab', { name: 'Discover' })]);
});

test('the actions of a venue scroll with its content', async () => {
  await openVenue();

  const content = within(getVenueScrollView());

  expect(content.getByRole('button', { name: 'Add experience' })).toBeOnTheScreen();
});

test('the actions of a venue are pinned at the default text size', async () => {
  setFontScale(1);
  await openVenue();

  const action = screen.getByRole('button', { name: 'Add experience' });

  expect(getVenueScrollView()).not.toContainElement(action);
});

test('the disclaimer of a venue stays pinned', async () => {
  await openVenue();

  expect(getVenueScrollView()).not.toContainElement(screen.getByText(/not certified/));
});
