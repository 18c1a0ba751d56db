import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamedLocation } from '@/api/types';
import { NameDialog } from '@/components/feedback/NameDialog';
import { showToast } from '@/components/feedback/toast';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { addFavourite } from '@/store/places/placeActions';
import {
  cleanName,
  MAX_FAVOURITE_COUNT,
  MAX_NAME_LENGTH,
} from '@/store/places/placeRules';
import { selectFavourites } from '@/store/places/placesSlice';
import { measureDistanceM } from '@/utils/geo';

import { DeleteFavouriteDialog } from './DeleteFavouriteDialog';

const SAME_PLACE_RADIUS_M = 2;

/** Adds `location` to the favourites, or removes it when it is one. */
export function FavouriteButton({ location }: { location: NamedLocation }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const favourites = useAppSelector(selectFavourites);
  const [dialog, setDialog] = useState<'add' | 'delete' | null>(null);
  const favourite = favourites.find(
    (place) => measureDistanceM(place, location) < SAME_PLACE_RADIUS_M,
  );

  function openDialog(): void {
    if (favourite) setDialog('delete');
    else if (favourites.length < MAX_FAVOURITE_COUNT) setDialog('add');
    else showToast({ icon: 'star', message: t('places.errors.limitReached') });
  }

  async function saveFavourite(name: string): Promise<string | null> {
    const error = await dispatch(addFavourite({ ...location, name }));
    if (error) return t(`places.errors.${error}`);
    device.playHaptic('success');
    showToast({ message: t('places.added', { name: cleanName(name) }) });
    return null;
  }

  return (
    <>
      <IconButton
        variant='outlined'
        color='primary'
        icon={favourite ? 'star' : 'star-outline'}
        label={t(favourite ? 'places.remove' : 'places.add')}
        onPress={openDialog}
      />
      {dialog === 'add' && (
        <NameDialog
          title={t('places.add')}
          label={t('places.nameLabel')}
          initialName={cleanName(location.name)}
          maxLength={MAX_NAME_LENGTH}
          onSubmit={saveFavourite}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && favourite && (
        <DeleteFavouriteDialog
          place={favourite}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
