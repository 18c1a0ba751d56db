import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './App';
import type { Services } from './services';
import { createAppStore } from './store';
import { startApp } from './store/app/startApp';

/** Starts the store at once, because the system may launch the app for a ride without mounting the returned root. */
export function launchApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const store = createAppStore(services);
  void store.dispatch(startApp());

  return function AppRoot() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} store={store} />
      </SafeAreaProvider>
    );
  };
}
