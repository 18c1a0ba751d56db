import dayjs from 'dayjs';

import type { Database } from '@/database/database';
import {
  listMarks,
  pruneMarks,
  saveMarks,
  type HazardMark,
} from '@/database/markRepository';
import { claimUnownedRows, deleteOwnedRows } from '@/database/ownership';
import { createMutex } from '@/utils/mutex';

import type { RootState } from '..';
import type { AppThunk } from '../effects';
import { selectAccountId, selectLastUser } from '../session/sessionSlice';
import { PENDING_MARK_LIFETIME_DAYS } from './markRules';
import { marksLoaded, marksSaved, selectMarksById } from './marksSlice';

const SUBMITTED_MARK_LIFETIME_DAYS = 180;

/** The rider's edits and the outbox both read, decide and then write, so a mutex serializes them. */
export const runMarkTask = createMutex();

/** Stores the marks that `planMarks` derives from the current state, and resolves to them. */
export const changeMarks =
  (
    planMarks: (state: RootState) => HazardMark[],
  ): AppThunk<Promise<HazardMark[]>> =>
  (dispatch, getState, { database }) =>
    runMarkTask(async () => {
      const marks = planMarks(getState());
      if (marks.length === 0) return marks;
      await saveMarks(database, marks);
      dispatch(marksSaved(marks));
      return marks;
    });

/** Resolves to whether the mark changed. `getChanges` returns null to leave it as it is. */
export const changeMark =
  (
    markId: string,
    getChanges: (
      mark: HazardMark,
      state: RootState,
    ) => Partial<HazardMark> | null,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const marks = await dispatch(
      changeMarks((state) => {
        const mark = selectMarksById(state)[markId];
        const changes = mark && getChanges(mark, state);
        return mark && changes ? [{ ...mark, ...changes }] : [];
      }),
    );
    return marks.length > 0;
  };

function pruneExpiredMarks(database: Database): Promise<number> {
  const getCutoffMs = (days: number) => dayjs().subtract(days, 'day').valueOf();
  return pruneMarks(database, {
    pendingBeforeMs: getCutoffMs(PENDING_MARK_LIFETIME_DAYS),
    submittedBeforeMs: getCutoffMs(SUBMITTED_MARK_LIFETIME_DAYS),
  });
}

const loadMarks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const ownerId = selectLastUser(getState())?.id ?? null;
    dispatch(marksLoaded(await listMarks(database, ownerId)));
  };

/** Loads the visible marks. A signed-in account first claims those that were made signed out. */
export const restoreMarks =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { database }) =>
    runMarkTask(async () => {
      // A full disk must not prevent the start. The next return to the foreground prunes again.
      await pruneExpiredMarks(database).catch(() => undefined);
      const accountId = selectAccountId(getState());
      if (accountId) await claimUnownedRows(database, 'hazard_mark', accountId);
      await dispatch(loadMarks());
    });

export const dropExpiredMarks =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { database }) =>
    runMarkTask(async () => {
      if ((await pruneExpiredMarks(database)) > 0) await dispatch(loadMarks());
    });

export const deleteAccountMarks =
  (accountId: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { database }) =>
    runMarkTask(() => deleteOwnedRows(database, 'hazard_mark', accountId));
