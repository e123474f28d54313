import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

// Not fireEvent.press, which returns an async handler's promise: awaiting that would run the rest
// of the handler outside act().
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);

export const pressRadio = (name) => pressControl('radio', name);

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Refreshes the topmost screen that has a RefreshControl. */
export async function pullToRefresh() {
  const scrollViews = screen.container.queryAll(({ props }) => props.refreshControl);
  await act(() => scrollViews.at(-1).props.refreshControl.props.onRefresh());
}
