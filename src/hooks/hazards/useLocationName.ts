import { useEffect } from 'react';

import { selectIsOnline } from '@/store/app/appSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { lookUpLocationName } from '@/store/marks/markActions';
import { selectMarksById } from '@/store/marks/marksSlice';

/** Returns the address or street of this phone's mark `markId`, which it looks up once, when online. */
export function useLocationName(markId: string): string | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const name = useAppSelector(
    (state) => selectMarksById(state)[markId]?.locationName,
  );
  const needsLookup = isOnline && name === null;
  useEffect(() => {
    // The name is optional: after a failure the mark keeps its generic title.
    if (needsLookup)
      dispatch(lookUpLocationName(markId)).catch(() => undefined);
  }, [dispatch, markId, needsLookup]);
  return name ?? null;
}
