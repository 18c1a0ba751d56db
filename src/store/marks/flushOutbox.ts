import { postHazard } from '@/api/hazardsClient';
import { toApiFailure } from '@/api/httpClient';
import { cleanUserText } from '@/utils/userText';

import type { AppThunk } from '../effects';
import { hazardReceived } from '../hazards/hazardsSlice';
import { selectSyncAccountId } from '../session/accountSync';
import { MAX_NOTE_LENGTH } from './markRules';
import {
  outboxStopped,
  selectQueuedMarks,
  sendStarted,
  type HazardMark,
} from './marksSlice';
import { changeMark, runMarkTask } from './markStorage';

/** Shares a mutex with `discardMark`, so that a mark is either discarded or sent, never both. */
const claimNextMark =
  (accountId: string): AppThunk<Promise<HazardMark | undefined>> =>
  (dispatch, getState) =>
    runMarkTask(async () => {
      const mark =
        selectSyncAccountId(getState()) === accountId
          ? selectQueuedMarks(getState())[0]
          : undefined;
      dispatch(mark ? sendStarted(mark.id) : outboxStopped(null));
      return mark;
    });

const returnToReview = (markId: string) =>
  changeMark(markId, () => ({ state: 'tagged' }));

const sendMark =
  ({ id, lat, lon, category, note }: HazardMark): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    const hazard = await postHazard(http, {
      id,
      lat,
      lon,
      category: category ?? 'other',
      note: cleanUserText(note, MAX_NOTE_LENGTH) || null,
    });
    await dispatch(
      changeMark(id, () => ({
        state: 'submitted',
        submittedAtMs: Date.parse(hazard.createdAt),
      })),
    );
    dispatch(hazardReceived(hazard));
  };

/** Sends the queued marks, oldest first. It rejects when the run must be repeated. */
export const flushOutbox =
  (accountId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    for (;;) {
      const mark = await dispatch(claimNextMark(accountId));
      if (!mark) return;
      try {
        await dispatch(sendMark(mark));
      } catch (error) {
        const { code } = toApiFailure(error);
        dispatch(
          outboxStopped(
            code === 'daily_limit_exceeded' ? 'dailyLimit' : 'retrying',
          ),
        );
        if (code !== 'invalid_request') throw error;
        // A retry cannot succeed, and the mark must not block those behind it.
        await dispatch(returnToReview(mark.id));
      }
    }
  };
