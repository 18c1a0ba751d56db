import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Loaded lazily, because each root imports modules that cannot run on the other's platform.
const PlatformRoot = lazy(() =>
  Platform.OS === 'web'
    ? import('./browser/BrowserRoot')
    : import('./phone/PhoneRoot'),
);

registerRootComponent(() => (
  <Suspense>
    <PlatformRoot />
  </Suspense>
));
