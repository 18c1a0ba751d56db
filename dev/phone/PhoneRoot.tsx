import { Pressable, StyleSheet } from 'react-native';

import { launchApp } from '@/launchApp';
import { createNativeServices } from '@/services/native';

import { FakeBell } from '../../test/fakes/fakeBell';
import { BellLightRing } from '../simulation/BellLightRing';

const simulatedBell = process.env.EXPO_PUBLIC_SIMULATED_BELL
  ? new FakeBell()
  : null;

const AppRoot = launchApp({
  ...createNativeServices(),
  ...(simulatedBell && { bell: simulatedBell }),
});

export default function PhoneRoot() {
  return (
    <>
      <AppRoot />
      {simulatedBell && (
        <Pressable
          role='button'
          aria-label='Simulated bell: tap to ring, hold to move in or out of range'
          onPress={() => simulatedBell.ring()}
          onLongPress={() => simulatedBell.setInRange(!simulatedBell.isInRange)}
          style={styles.bell}
        >
          <BellLightRing bell={simulatedBell} size={72} />
        </Pressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bell: { position: 'absolute', top: '42%', left: 8 },
});
