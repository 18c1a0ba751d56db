import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinate, NamedLocation, SearchResult } from '@/api/types';
import { showToast } from '@/components/feedback/toast';
import { useOpenRouteOptions } from '@/hooks/common/useOpenRouteOptions';
import type { RootState } from '@/store';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectFix } from '@/store/location/locationSlice';
import { selectFavourites } from '@/store/places/placesSlice';
import {
  destinationChosen,
  isSameLocation,
  recentDestinationsReplaced,
  selectMapCamera,
  selectRecentDestinations,
} from '@/store/planning/planningSlice';

import { useLocationSearch } from './useLocationSearch';

/** Rounded to about 100 m: the server needs the neighbourhood, not the doorstep. */
function selectSearchBias(state: RootState): Coordinate | null {
  const center = selectFix(state) ?? selectMapCamera(state)?.center;
  return center
    ? { lat: Number(center.lat.toFixed(3)), lon: Number(center.lon.toFixed(3)) }
    : null;
}

const foldText = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

function filterLocations<Location extends NamedLocation>(
  locations: Location[],
  query: string,
): Location[] {
  const words = foldText(query).split(/\s+/);
  return locations.filter(({ name, address }) =>
    words.every((word) => foldText(`${name} ${address}`).includes(word)),
  );
}

export function useSearchScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const openRouteOptions = useOpenRouteOptions();
  const allFavourites = useAppSelector(selectFavourites);
  const allRecents = useAppSelector(selectRecentDestinations);
  const [text, setText] = useState('');
  const [bias] = useState(() => selectSearchBias(store.getState()));
  const [position] = useState(() => selectFix(store.getState()));
  const query = text.trim();
  const { status, results, retrySearch } = useLocationSearch(query, bias);

  const showsStoredPlaces = status === 'idle' || status === 'unavailable';
  const favourites = filterLocations(
    allFavourites,
    status === 'unavailable' ? '' : query,
  );
  const isNotFavourite = (location: NamedLocation): boolean =>
    !favourites.some((place) => isSameLocation(place, location));

  return {
    text,
    setText,
    query,
    status,
    retrySearch,
    position,
    favourites,
    recents: showsStoredPlaces ? allRecents.filter(isNotFavourite) : [],
    results: results.filter(isNotFavourite),
    openFavourite: openRouteOptions,
    openResult(result: SearchResult): void {
      dispatch(destinationChosen(result));
      openRouteOptions(result);
    },
    clearRecents(): void {
      dispatch(recentDestinationsReplaced([]));
      showToast({
        message: t('planning.search.recentCleared'),
        action: {
          label: t('common.undo'),
          onPress: () => dispatch(recentDestinationsReplaced(allRecents)),
        },
      });
    },
  };
}
