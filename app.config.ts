// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';
import { parseApiUrl } from './src/api/apiUrl';
import { palettes } from './src/theme/palettes';

const APPLICATION_ID = 'app.chimeway';

const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const isReleaseBuild =
  process.env.EAS_BUILD_PROFILE !== undefined &&
  process.env.EAS_BUILD_PROFILE !== 'development';
if (isReleaseBuild) parseApiUrl(process.env.EXPO_PUBLIC_API_URL, false);
if (
  isReleaseBuild &&
  process.env.EAS_BUILD_PLATFORM === 'android' &&
  !googleMapsApiKey
) {
  throw new Error(
    'GOOGLE_MAPS_ANDROID_API_KEY is not set. The Android map crashes without a Maps SDK key.',
  );
}

/**
 * react-native-ble-plx declares the location permissions a second time, limited to Android 11, because it takes
 * `neverForLocation` to describe the whole app. expo-location's unlimited declarations must be the only ones.
 */
const withSingleLocationDeclaration: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    delete manifestConfig.modResults.manifest['uses-permission-sdk-23'];
    return manifestConfig;
  });

const config: ExpoConfig = {
  name: 'Chimeway',
  slug: 'chimeway',
  scheme: 'chimeway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Voice prompts with the screen locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.banner,
    },
    // The location task is scheduled as a persisted job, which crashes without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Chimeway uses your position to plan routes and to guide you turn by turn.',
        locationAlwaysAndWhenInUsePermission:
          'Chimeway keeps guiding you during a ride while your screen is locked.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Chimeway connects to your bell to guide you by light and sound.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: palettes.light.banner,
        dark: {
          image: './assets/splash-icon.png',
          backgroundColor: palettes.dark.background,
        },
      },
    ],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
  ],
};

export default withSingleLocationDeclaration(config);
