import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { showSaveFailure } from '@/components/feedback/saveFailure';
import { useAppDispatch } from '@/store/hooks';
import { deleteFavourite } from '@/store/places/placeActions';
import type { Place } from '@/store/places/placesSlice';

interface DeleteFavouriteDialogProps {
  place: Place;
  onClose(): void;
}

export function DeleteFavouriteDialog({
  place,
  onClose,
}: DeleteFavouriteDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function confirmDeletion(): void {
    onClose();
    dispatch(deleteFavourite(place.id)).catch(showSaveFailure);
  }

  return (
    <ConfirmDialog
      title={t('places.deleteTitle', { name: place.name })}
      message={t(
        place.ownerId ? 'places.deleteSyncedMessage' : 'places.deleteMessage',
      )}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
