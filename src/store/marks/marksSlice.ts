import {
  createAction,
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { HazardMark } from '@/database/markRepository';

import { accountDeleted, sessionLoaded } from '../session/sessionSlice';
import { isAwaitingReview } from './markRules';

export type { HazardMark };

/** `sending` names the mark whose request is in flight; `retrying` follows a failed request. */
export type OutboxStatus =
  | { kind: 'idle' | 'retrying' | 'dailyLimit' }
  | { kind: 'sending'; markId: string };

/** The marks are ordered oldest first. */
interface MarksState extends EntityState<HazardMark, string> {
  outbox: OutboxStatus;
}

const marksAdapter = createEntityAdapter<HazardMark>();
const { selectAll, selectEntities } = marksAdapter.getSelectors();

const initialState: MarksState = {
  ...marksAdapter.getInitialState(),
  outbox: { kind: 'idle' },
};

export const outboxFlushRequested = createAction('marks/outboxFlushRequested');

export const marksSlice = createSlice({
  name: 'marks',
  initialState,
  reducers: {
    marksLoaded: marksAdapter.setAll,
    marksSaved: marksAdapter.setMany,
    outboxStatusChanged(state, action: PayloadAction<OutboxStatus>) {
      state.outbox = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionLoaded, (state, { payload }) =>
        marksAdapter.setAll(
          initialState,
          selectAll(state).filter(
            ({ ownerId }) => ownerId === null || ownerId === payload.user.id,
          ),
        ),
      )
      .addCase(accountDeleted, () => initialState),
  selectors: {
    selectMarks: (state) => selectAll(state),
    selectMarksById: (state) => selectEntities(state),
    selectMarksToReview: createSelector(selectAll, (marks) =>
      marks.filter(isAwaitingReview),
    ),
    selectQueuedMarks: createSelector(selectAll, (marks) =>
      marks.filter(({ state }) => state === 'queued'),
    ),
    selectOutboxStatus: (state) => state.outbox,
  },
});

export const { marksLoaded, marksSaved, outboxStatusChanged } =
  marksSlice.actions;
export const {
  selectMarks,
  selectMarksById,
  selectMarksToReview,
  selectOutboxStatus,
  selectQueuedMarks,
} = marksSlice.selectors;
