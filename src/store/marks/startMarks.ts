import { selectIsForeground } from '../app/appSlice';
import { addAppListener, watchSelector, type AppThunk } from '../effects';
import { startAccountSync } from '../session/accountSync';
import { accountDeleted, sessionLoaded } from '../session/sessionSlice';
import { flushOutbox } from './flushOutbox';
import { outboxFlushRequested } from './marksSlice';
import {
  deleteAccountMarks,
  dropExpiredMarks,
  restoreMarks,
} from './markStorage';

export const startMarks = (): AppThunk<Promise<void>> => async (dispatch) => {
  async function restoreAndFlush(): Promise<void> {
    await dispatch(restoreMarks());
    dispatch(outboxFlushRequested());
  }

  dispatch(startAccountSync(outboxFlushRequested, flushOutbox));
  dispatch(
    addAppListener({ actionCreator: sessionLoaded, effect: restoreAndFlush }),
  );
  dispatch(
    addAppListener({
      actionCreator: accountDeleted,
      effect: ({ payload }) => dispatch(deleteAccountMarks(payload.accountId)),
    }),
  );
  // The app can stay in memory for longer than a pending mark's lifetime.
  dispatch(
    watchSelector(selectIsForeground, async (isForeground) => {
      if (isForeground) await dispatch(dropExpiredMarks());
    }),
  );
  await restoreAndFlush();
};
