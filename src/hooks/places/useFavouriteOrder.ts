import { startTransition, useOptimistic } from 'react';
import {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { showSaveFailure } from '@/components/feedback/saveFailure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { moveFavourite } from '@/store/places/placeActions';
import { selectFavourites } from '@/store/places/placesSlice';

/** The favourites in order. A dropped row stays in its new position while the move is being stored. */
export function useFavouriteOrder() {
  const dispatch = useAppDispatch();
  const [favourites, showOrder] = useOptimistic(
    useAppSelector(selectFavourites),
  );

  function reorderFavourites({ from, to }: ReorderableListReorderEvent): void {
    const place = favourites[from];
    if (!place) return;
    startTransition(async () => {
      showOrder(reorderItems(favourites, from, to));
      await dispatch(moveFavourite(place.id, to)).catch(showSaveFailure);
    });
  }

  return { favourites, reorderFavourites };
}
