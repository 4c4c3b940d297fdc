import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStackNavigator } from '@react-navigation/stack';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppNavigator } from '@/app/navigators/AppNavigator';
import { SessionSubscriptions } from '@/app/navigators/SessionSubscriptions';
import { AppProviders } from '@/app/providers/AppProviders';
import { CurrentSiteProvider } from '@/app/providers/CurrentSiteProvider';
import { NavigationProvider } from '@/app/providers/NavigationProvider';
import type { ServerMessage, Site, User } from '@/lib/api/types';
import { SESSION_TOKEN_KEY } from '@/lib/auth/session';
import type { RootRoute } from '@/lib/navigation/params';
import type { Services } from '@/lib/services/services';
import { useConnectivityStore } from '@/lib/stores/connectivity-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { useSheetStore } from '@/lib/stores/sheet-store';
import { selectSite } from '@/lib/stores/site-store';
import { hideToast } from '@/lib/stores/toast-store';

import { mockApi, mockUnreachableServer } from './api-server';
import { buildSite, buildUser } from './factories';
import { createFakeServices, type FakeServices } from './fake-services';

export const SESSION_TOKEN_PREFIX = 'test-session-token';

configure({ asyncUtilTimeout: 20_000 });
// A query's garbage collection timer must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

let testIndex = 0;

beforeEach(async () => {
  testIndex += 1;
  // Responses, animations and timers update the app outside act(), and tests wait for the result.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.clear();
});

interface RenderOptions {
  /** Answers GET /me. Null starts signed out. Defaults to an owner. */
  user?: User | null;
  /** Answers GET /sites. The first one is selected. Defaults to one site in Chicago. */
  sites?: Site[];
  /** Starts in airplane mode. */
  isOffline?: boolean;
  /** Replaces individual services. */
  services?: Partial<Services>;
  /** The `fakeServices` of an earlier render, to restart the app on the same phone. */
  fakeServices?: FakeServices;
}

async function renderWithProviders(navigation: ReactElement, options: RenderOptions) {
  const {
    user = buildUser(),
    sites = [buildSite()],
    fakeServices = createFakeServices(),
  } = options;
  const services = { ...fakeServices, ...options.services };

  function disconnectNetwork() {
    mockUnreachableServer();
    fakeServices.network.setConnected(false);
  }

  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  useSheetStore.setState(useSheetStore.getInitialState());
  hideToast();
  selectSite(sites[0]?.id ?? null);
  mockApi('get', '/sites', sites);
  if (user) {
    mockApi('get', '/me', user);
    // A token per test keeps an earlier test's throttled cache write out of this one's storage.
    await services.secureStore.setItem(SESSION_TOKEN_KEY, `${SESSION_TOKEN_PREFIX}-${testIndex}`);
  }
  if (options.isOffline) disconnectNetwork();

  render(<AppProviders services={services}>{navigation}</AppProviders>);
  await act(async () => undefined);

  return {
    fakeServices,
    emitSocketMessage: (message: ServerMessage) =>
      act(async () => fakeServices.socketServer.emitMessage(message)),
    goOffline: () => act(async () => disconnectNetwork()),
  };
}

/** Opens `routes` in the test's first session, and not after a later sign-in. */
function AppWithRoutes({ routes }: { routes: RootRoute[] }) {
  const isFirstSession = useSessionStore(({ token }) => token?.startsWith(SESSION_TOKEN_PREFIX));
  const initialState = isFirstSession ? { routes: [{ name: 'SiteList' }, ...routes] } : undefined;
  return (
    <NavigationProvider initialState={initialState}>
      <AppNavigator />
    </NavigationProvider>
  );
}

/** Renders the whole app, with `routes` open on top of the Site list. */
export function renderApp({
  routes = [],
  ...options
}: RenderOptions & { routes?: RootRoute[] } = {}) {
  return renderWithProviders(<AppWithRoutes routes={routes} />, options);
}

const Stack = createStackNavigator();

/** Renders `element` alone, as a screen of the selected site. */
export function renderInSite(element: ReactElement, options: RenderOptions = {}) {
  return renderWithProviders(
    <NavigationProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">
          {() => <CurrentSiteProvider>{element}</CurrentSiteProvider>}
        </Stack.Screen>
      </Stack.Navigator>
      <SessionSubscriptions />
    </NavigationProvider>,
    options,
  );
}
