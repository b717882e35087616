import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {render, renderHook} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AppProviders} from '../src/root/AppProviders';
import {useSync} from '../src/root/useSync';
import {createTestRuntime} from './runtime';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const Stack = createNativeStackNavigator();

function BackgroundSync() {
  useSync();
  return null;
}

function EmptyScreen() {
  return null;
}

async function createWrapper({prepareStore, ...runtimeOptions}) {
  const runtime = await createTestRuntime(runtimeOptions);
  runtime.services.networkMonitor.subscribe(isOnline => onlineManager.setOnline(isOnline));
  await prepareStore?.(runtime.store);

  const wrapper = ({children}) => (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppProviders runtime={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <BackgroundSync />
          {children}
        </QueryClientProvider>
      </AppProviders>
    </SafeAreaProvider>
  );
  return {runtime, wrapper};
}

/** Options: `api`, `services`, `isSignedIn`, and `prepareStore(store)`, which runs first. */
export async function renderWithProviders(element, options = {}) {
  const {runtime, wrapper} = await createWrapper(options);
  return {...render(element, {wrapper}), ...runtime};
}

export async function renderHookWithProviders(useHook, {initialProps, ...options} = {}) {
  const {runtime, wrapper} = await createWrapper(options);
  return {...renderHook(useHook, {wrapper, initialProps}), ...runtime};
}

/**
 * Renders `Screen` above a route named `Previous`. `params` can be a function of the store.
 * After the screen navigates to any other route, `getCurrentRoute` returns that route.
 */
export async function renderScreen(Screen, {name = 'Current', params, ...options} = {}) {
  const {runtime, wrapper} = await createWrapper(options);
  const navigationRef = createNavigationContainerRef();
  const routeParams = typeof params === 'function' ? params(runtime.store) : params;
  let requestedRoute;

  const view = render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{routes: [{name: 'Previous'}, {name, params: routeParams}]}}
      onUnhandledAction={({payload}) => {
        const route = payload?.routes?.at(-1) ?? payload;
        requestedRoute = route && {name: route.name, params: route.params};
      }}
    >
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Previous" component={EmptyScreen} />
        <Stack.Screen name={name} component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>,
    {wrapper},
  );

  function getCurrentRoute() {
    const route = requestedRoute ?? navigationRef.getCurrentRoute();
    return {name: route.name, params: route.params};
  }
  return {...view, ...runtime, getCurrentRoute};
}
