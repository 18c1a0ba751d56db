import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceService } from '..';

const KEEP_AWAKE_TAG = 'ride';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const deviceService: DeviceService = {
  createUuid: randomUUID,

  getLocaleUnits() {
    const [{ measurementSystem }] = getLocales();
    return measurementSystem === 'us' || measurementSystem === 'uk'
      ? 'mi'
      : 'km';
  },

  playHaptic: (kind) => void HAPTICS[kind](),
  setKeepAwake(isEnabled) {
    const change = isEnabled
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG);
    // Android rejects when no activity exists, and then there is no screen to keep on.
    change.catch(() => undefined);
  },
  restartApp: () => void reloadAppAsync(),
  openAppSettings: () => void Linking.openSettings(),
  openBluetoothSettings() {
    // iOS has no public link to its Bluetooth page.
    void (Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings());
  },
};
