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

export type SendFailure = 'dailyLimit' | 'retrying';

/** The marks are ordered oldest first. */
interface MarksState extends EntityState<HazardMark, string> {
  /** The mark whose request is in flight. */
  sendingMarkId: string | null;
  /** Why the outbox last stopped before it was empty. */
  sendFailure: SendFailure | null;
}

const marksAdapter = createEntityAdapter<HazardMark>();
const { selectAll, selectEntities } = marksAdapter.getSelectors();

const initialState: MarksState = {
  ...marksAdapter.getInitialState(),
  sendingMarkId: null,
  sendFailure: null,
};

export const outboxFlushRequested = createAction('marks/outboxFlushRequested');

export const marksSlice = createSlice({
  name: 'marks',
  initialState,
  reducers: {
    marksLoaded: marksAdapter.setAll,
    marksSaved: marksAdapter.setMany,
    sendStarted(state, action: PayloadAction<string>) {
      state.sendingMarkId = action.payload;
    },
    outboxStopped(state, action: PayloadAction<SendFailure | null>) {
      state.sendingMarkId = null;
      state.sendFailure = action.payload;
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
    selectReportedMarks: createSelector(selectAll, (marks) =>
      marks.filter(({ state }) => state === 'queued' || state === 'submitted'),
    ),
    selectSendingMarkId: (state) => state.sendingMarkId,
    selectSendFailure: (state) => state.sendFailure,
  },
});

export const { marksLoaded, marksSaved, outboxStopped, sendStarted } =
  marksSlice.actions;
export const {
  selectMarks,
  selectMarksById,
  selectMarksToReview,
  selectQueuedMarks,
  selectReportedMarks,
  selectSendFailure,
  selectSendingMarkId,
} = marksSlice.selectors;
