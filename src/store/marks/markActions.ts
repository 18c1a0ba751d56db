import type { HazardCategory } from '@/api/types';
import type { Fix } from '@/services/location';

import type { AppThunk } from '../effects';
import { selectAccountId } from '../session/sessionSlice';
import { isAwaitingReview, MIN_MARK_INTERVAL_MS } from './markRules';
import {
  selectMarks,
  selectMarksById,
  selectSendingMarkId,
  type HazardMark,
} from './marksSlice';
import { changeMark, changeMarks } from './markStorage';

interface MarkRequest {
  rideId: string;
  fix: Fix;
  source: HazardMark['source'];
}

/** Ignores a request within MIN_MARK_INTERVAL_MS of the previous mark. It rejects when the write fails. */
export const recordMark =
  ({
    rideId,
    fix,
    source,
  }: MarkRequest): AppThunk<Promise<'recorded' | 'ignored'>> =>
  async (dispatch, _getState, { device }) => {
    const markedAtMs = Date.now();
    const marks = await dispatch(
      changeMarks((state) => {
        const previous = selectMarks(state).at(-1);
        const isRepeat =
          previous &&
          Math.abs(markedAtMs - previous.markedAtMs) < MIN_MARK_INTERVAL_MS;
        if (isRepeat) return [];
        return [
          {
            id: device.createUuid(),
            ownerId: selectAccountId(state),
            rideId,
            lat: fix.lat,
            lon: fix.lon,
            accuracyM: fix.accuracyM,
            markedAtMs,
            source,
            state: 'pending',
            category: null,
            note: '',
            locationName: null,
            submittedAtMs: null,
          },
        ];
      }),
    );
    return marks.length > 0 ? 'recorded' : 'ignored';
  };

const getReviewState = (category: HazardCategory | null) =>
  category ? 'tagged' : 'pending';

export const setMarkCategory = (
  markId: string,
  category: HazardCategory | null,
) =>
  changeMark(markId, (mark) =>
    isAwaitingReview(mark)
      ? { category, state: getReviewState(category) }
      : null,
  );

export const setMarkNote = (markId: string, note: string) =>
  changeMark(markId, (mark) => (isAwaitingReview(mark) ? { note } : null));

/** Resolves to false when the mark is being sent or has been sent. */
export const discardMark = (markId: string) =>
  changeMark(markId, (mark, state) => {
    const isSending = selectSendingMarkId(state) === markId;
    return isSending || mark.state === 'submitted'
      ? null
      : { state: 'discarded' };
  });

export const undoDiscard = (markId: string) =>
  changeMark(markId, ({ state, category }) =>
    state === 'discarded' ? { state: getReviewState(category) } : null,
  );

/** Moves the tagged marks among `markIds` to the outbox. */
export const queueMarks = (markIds: string[]) =>
  changeMarks((state) => {
    const ids = new Set(markIds);
    return selectMarks(state)
      .filter((mark) => ids.has(mark.id) && mark.state === 'tagged')
      .map((mark) => ({ ...mark, state: 'queued' }));
  });

export const lookUpLocationName =
  (markId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { geocode }) => {
    const mark = selectMarksById(getState())[markId];
    if (!mark) return;
    const { name } = await geocode.reverseGeocode(mark);
    await dispatch(changeMark(markId, () => ({ locationName: name })));
  };
