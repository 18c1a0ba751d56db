import { setMaxListeners } from 'node:events';
import { setFlagsFromString } from 'node:v8';

import fc from 'fast-check';
import { Dimensions } from 'react-native';

// V8 otherwise optimises sql.js's WebAssembly on a background thread in each suite. Node waits for that thread before it
// exits, which can outlast the 500 ms that Jest gives a worker.
setFlagsFromString('--no-wasm-tier-up');
setFlagsFromString('--no-wasm-dynamic-tiering');

// The concurrent requests of a tile download share one AbortSignal, and Node reports more than 10 listeners as a leak.
setMaxListeners(20);

fc.configureGlobal({ seed: 20270111 });

// The preset's font scale is 2.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Reports the icon font as loaded, so that icons render synchronously.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
});
