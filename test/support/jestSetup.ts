import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111 });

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
