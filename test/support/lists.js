import { screen, userEvent } from '@testing-library/react-native';

const LIST_CARD_NAME = /^(.+?), \d+ venues?/;

export async function openSavedTab() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Saved' }));
}

export function findListCard(name) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, `) });
}

export async function openList(name) {
  await openSavedTab();
  await userEvent.press(await findListCard(name));
}

/** Returns the names of the lists on the Saved tab, from top to bottom. */
export function getListNames() {
  return screen
    .queryAllByRole('button', { name: LIST_CARD_NAME })
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).match(LIST_CARD_NAME)[1]);
}

export async function openVenue(name) {
  await userEvent.press(await screen.findByText(name));
  await screen.findByRole('button', { name: 'Directions' });
}
