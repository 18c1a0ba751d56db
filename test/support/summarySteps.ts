import { act, fireEvent, screen } from '@testing-library/react-native';
import { Picker } from '@react-native-picker/picker';

import type { HazardCategory } from '@/api/types';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { chooseDestination } from './planning';
import { advanceTime, pressButton } from './renderApp';
import type { TestPhone } from './testPhone';

/** Starts a ride, marks `markCount` hazards with the button, and ends it on Ride Summary. */
export async function finishRide(
  { services }: TestPhone,
  markCount: number,
): Promise<void> {
  await chooseDestination('Riverside Park');
  await pressButton('Start');
  for (let count = 0; count < markCount; count += 1) {
    await advanceTime(6000);
    act(() => services.location.emitFix(FIXED_ORIGIN));
    await pressButton('Mark hazard');
  }
  await pressButton('End Ride');
  await pressButton('End and see summary');
}

/** Tags the first mark on the screen. */
export async function chooseCategory(category: HazardCategory): Promise<void> {
  const [field] = await screen.findAllByRole('button', { name: 'Category' });
  if (field) fireEvent.press(field);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', category);
  await pressButton('Done');
}
