import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestLocationAccess } from '@/store/location/locationActions';
import {
  selectIsLocationAllowed,
  selectLocationPermission,
} from '@/store/location/locationSlice';

/** Explains why a ride cannot start. Renders nothing while location is allowed. */
export function LocationBanner({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAllowed = useAppSelector(selectIsLocationAllowed);
  const isBlocked = useAppSelector(selectLocationPermission) === 'blocked';
  if (isAllowed) return null;
  return (
    <Banner
      icon='map-marker-off-outline'
      title={t('planning.locationOff.title')}
      message={t('planning.locationOff.message')}
      action={{
        label: isBlocked
          ? t('common.openSettings')
          : t('planning.locationOff.allow'),
        onPress: () => void dispatch(requestLocationAccess()),
      }}
      isFloating={isFloating}
    />
  );
}
