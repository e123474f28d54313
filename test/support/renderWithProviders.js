import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '../../src/components/ToastHost';
import { DataProvider } from '../../src/components/offline/DataProvider';
import { ServicesContext } from '../../src/services/ServicesContext';
import { saveSession } from '../../src/stores/session';
import { ThemeProvider } from '../../src/theme';

import { createTestServices } from './services';

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as the first screen of a stack, inside the app's providers.
 * @param {import('react').ReactElement} element
 * @param {object} [options]
 * @param {object} [options.server] The in-memory server, if `element` makes requests.
 * @param {object} [options.user] A user of `server` to start signed in as.
 * @param {object} [options.params] The screen's route params.
 * @param {object[]} [options.routes] Further screens, as props of Stack.Screen.
 * @param {object} [options.services] Overrides of the test services.
 */
export async function renderWithProviders(element, options = {}) {
  const { server, user, params, routes = [] } = options;
  const services = createTestServices({ apiUrl: server?.url, ...options.services });
  if (user) await saveSession(services.tokenStorage, server.createSession(user));

  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <ThemeProvider>
            <DataProvider>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Subject" initialParams={params}>
                    {() => <View testID="subject">{children}</View>}
                  </Stack.Screen>
                  {routes.map((route) => (
                    <Stack.Screen key={route.name} {...route} />
                  ))}
                </Stack.Navigator>
              </NavigationContainer>
            </DataProvider>
            <ToastHost />
          </ThemeProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  await render(element, { wrapper: Providers });
  await screen.findByTestId('subject');
  return { services };
}
