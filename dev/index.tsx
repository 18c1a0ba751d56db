import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform, Text } from 'react-native';

import { waitForDatabaseRelease } from './browser/databaseLock';

// Loaded lazily, because each root imports modules that cannot run on the other's platform.
const PlatformRoot = lazy(() =>
  Platform.OS === 'web'
    ? waitForDatabaseRelease().then(() => import('./browser/BrowserRoot'))
    : import('./phone/PhoneRoot'),
);

const loadingText = (
  <Text style={{ margin: 'auto' }}>
    Loading Chimeway… It runs in one tab at a time.
  </Text>
);

registerRootComponent(() => (
  <Suspense fallback={Platform.OS === 'web' && loadingText}>
    <PlatformRoot />
  </Suspense>
));
