import { fireEvent, waitFor } from '@testing-library/react-native';

import { findListCard, getListNames, openSavedTab } from '../support/lists';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const EXPECTED_NAMES = ['Oslo', 'Favourites', 'Rome'];

const server = setUpTestServer();

// Jest computes no layout, so this uses the drag's accessibility action. The browser test drags.
test('acceptance check 11: a list moved to the top stays there after a restart', async () => {
  const user = server.addUser();
  server.addList(user, { name: 'Rome' });
  server.addList(user, { name: 'Oslo' });
  const { restartApp } = await renderApp({ server, user });
  await openSavedTab();

  await fireEvent(await findListCard('Oslo'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveToTop' },
  });
  await waitFor(() =>
    expect(server.getLists(user).map(({ name }) => name)).toEqual(EXPECTED_NAMES),
  );
  server.setReachable(false);
  await restartApp();
  await openSavedTab();

  await waitFor(() => expect(getListNames()).toEqual(EXPECTED_NAMES));
});
