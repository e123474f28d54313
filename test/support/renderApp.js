import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../src/App';
import { saveSession } from '../../src/stores/session';
import { useSettingsStore } from '../../src/stores/settings';

import { createTestServices } from './services';
import { resetStores } from './zustand';

async function launchApp(services, url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  await render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

/** Discards what a killed process loses: the component tree and the stores, but not storage. */
async function terminateApp() {
  await screen.unmount();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
}

/**
 * Renders the whole app against the in-memory server and waits for its first screen.
 * @param {object} options
 * @param {object} options.server
 * @param {object} [options.user] A user of `server` to start signed in as.
 * @param {string} [options.url] A deep link to start from.
 * @param {boolean} [options.isOnboarded]
 * @param {object} [options.services] Overrides of the test services.
 */
export async function renderApp({ server, user, url, isOnboarded = true, services: overrides }) {
  const services = createTestServices({ apiUrl: server.url, ...overrides });
  if (isOnboarded) {
    await useSettingsStore.getState().setDisclaimerAccepted(true);
    await useSettingsStore.getState().completeOnboarding();
  }
  if (user) await saveSession(services.tokenStorage, server.createSession(user));
  await launchApp(services, url);

  async function restartApp(restartOptions = {}) {
    await terminateApp();
    await launchApp(services, restartOptions.url);
  }
  return { services, restartApp };
}
