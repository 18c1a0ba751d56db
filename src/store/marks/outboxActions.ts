import type { RootState } from '..';
import { selectIsOnline } from '../app/appSlice';
import { addAppListener, type AppThunk } from '../effects';
import { selectSyncAccountId } from '../session/accountSync';
import { selectIsSignedIn } from '../session/sessionSlice';
import {
  outboxFlushRequested,
  outboxStopped,
  selectQueuedMarks,
  selectSendFailure,
  type SendFailure,
} from './marksSlice';

export type OutboxBlocker = SendFailure | 'signedOut' | 'offline';

/** The reason why a queued report cannot be sent now. */
export function selectOutboxBlocker(state: RootState): OutboxBlocker | null {
  if (!selectIsSignedIn(state)) return 'signedOut';
  if (!selectIsOnline(state)) return 'offline';
  return selectQueuedMarks(state).length > 0 ? selectSendFailure(state) : null;
}

/** Starts the outbox. When it stops, this resolves to the reason, or to null when nothing is left. */
export const sendQueuedMarks =
  (): AppThunk<Promise<OutboxBlocker | null>> => async (dispatch, getState) => {
    if (selectSyncAccountId(getState())) {
      await new Promise<void>((resolve) => {
        dispatch(
          addAppListener({
            actionCreator: outboxStopped,
            effect: (_action, { unsubscribe }) => {
              unsubscribe();
              resolve();
            },
          }),
        );
        dispatch(outboxFlushRequested());
      });
    }
    return selectOutboxBlocker(getState());
  };
