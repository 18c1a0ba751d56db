import type { ActionCreatorWithoutPayload } from '@reduxjs/toolkit';

import { toApiFailure } from '@/api/httpClient';
import { getBackoffDelayMs } from '@/utils/backoff';

import type { RootState } from '..';
import { selectIsForeground, selectIsOnline } from '../app/appSlice';
import { addAppListener, watchSelector, type AppThunk } from '../effects';
import { selectAccountId } from './sessionSlice';

/** The account that can sync now. A sync checks it before each request, because the account can change. */
export const selectSyncAccountId = (state: RootState): string | null =>
  selectIsOnline(state) ? selectAccountId(state) : null;

/**
 * Runs `sync` on `syncRequested`, on reconnect and on return to the foreground, one run at a time. A run
 * that rejects is retried after the server's Retry-After, or with backoff.
 */
export const startAccountSync =
  (
    syncRequested: ActionCreatorWithoutPayload,
    sync: (accountId: string) => AppThunk<Promise<void>>,
  ): AppThunk =>
  (dispatch, getState) => {
    let isRunning = false;
    let isRequested = false;
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function attemptSync(): Promise<void> {
      clearTimeout(retryTimer);
      const accountId = selectSyncAccountId(getState());
      if (!accountId) return;
      try {
        await dispatch(sync(accountId));
        failureCount = 0;
      } catch (error) {
        const { retryAfterS = 0 } = toApiFailure(error);
        const backoffMs = getBackoffDelayMs(failureCount++);
        retryTimer = setTimeout(
          requestSync,
          Math.max(retryAfterS * 1000, backoffMs),
        );
      }
    }

    async function requestSync(): Promise<void> {
      isRequested = true;
      if (isRunning) return;
      isRunning = true;
      while (isRequested) {
        isRequested = false;
        await attemptSync();
      }
      isRunning = false;
    }

    dispatch(
      addAppListener({ actionCreator: syncRequested, effect: requestSync }),
    );
    for (const selectTrigger of [selectIsOnline, selectIsForeground]) {
      dispatch(
        watchSelector(selectTrigger, async (isActive) => {
          if (isActive) await requestSync();
        }),
      );
    }
  };
