import AsyncStorage from '@react-native-async-storage/async-storage';

import { setUpDevice } from '../../../test/support/dataLayer';
import { setUpTestServer } from '../../../test/support/testServer';
import { fetchMe } from '../../api/me';
import { saveUser, useSessionStore } from '../session';

const server = setUpTestServer();
const context = setUpDevice(server);

test('stays signed in after starting offline', async () => {
  server.setAirplaneMode(true);

  await context.device.restart();

  expect(useSessionStore.getState().user.id).toBe(context.user.id);
});

test('clears the token after a 401', async () => {
  server.expireSessions();

  await expect(fetchMe()).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ user: null, token: null, isExpired: true });
  expect(await context.device.tokenStorage.get()).toBeNull();
});

test('discards a token that outlived a reinstall', async () => {
  await AsyncStorage.clear();

  await context.device.restart();

  expect(useSessionStore.getState().token).toBeNull();
  expect(await context.device.tokenStorage.get()).toBeNull();
});

test('ignores a late user record of another account', async () => {
  await saveUser(server.addUser());

  expect(useSessionStore.getState().user.id).toBe(context.user.id);
});
