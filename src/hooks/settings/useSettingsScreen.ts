import { useServices } from '@/services/ServicesContext';
import { selectBellDevice } from '@/store/bell/bellSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestLocationAccess } from '@/store/location/locationActions';
import { selectLocationPermission } from '@/store/location/locationSlice';
import { settingsChanged, type Settings } from '@/store/settings/settingsSlice';

export function useSettingsScreen() {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const settings = useAppSelector((state) => state.settings);
  const bellName = useAppSelector((state) => selectBellDevice(state)?.name);
  const permission = useAppSelector(selectLocationPermission);
  const locationAccess =
    permission === 'foreground' || permission === 'background'
      ? permission
      : 'off';

  return {
    settings,
    bellName,
    locationAccess,
    changeSettings: (change: Partial<Settings>) =>
      void dispatch(settingsChanged(change)),
    changeLocationAccess(): void {
      if (locationAccess === 'off') void dispatch(requestLocationAccess());
      else device.openAppSettings();
    },
  } as const;
}
