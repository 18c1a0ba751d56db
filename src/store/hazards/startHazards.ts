import type { HazardStreamConnection } from '@/api/hazardStream';
import { getBackoffDelayMs, MAX_BACKOFF_DELAY_MS } from '@/utils/backoff';

import { addAppListener, watchSelector, type AppThunk } from '../effects';
import { rideChanged } from '../ride/rideSlice';
import { hazardsApi } from './hazardsApi';
import { hazardReceived } from './hazardsSlice';
import { selectStreamBbox } from './streamBbox';

export const startHazards =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { hazardStream }) => {
    let connection: HazardStreamConnection | null = null;
    let openedAtMs: number | null = null;
    let failureCount = 0;
    let reconnectAtMs = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function closeStream(): void {
      clearTimeout(reconnectTimer);
      connection?.close();
      connection = null;
      openedAtMs = null;
    }

    function handleOpen(): void {
      openedAtMs = Date.now();
      updateStream();
      // The stream has no replay, so the reports that it missed are downloaded.
      dispatch(hazardsApi.util.invalidateTags(['MapHazards']));
    }

    function handleClose(): void {
      // A full server accepts and then closes, so only a lasting connection resets the backoff.
      if (openedAtMs !== null && Date.now() - openedAtMs > MAX_BACKOFF_DELAY_MS)
        failureCount = 0;
      closeStream();
      const delayMs = getBackoffDelayMs(failureCount++);
      reconnectAtMs = Date.now() + delayMs;
      reconnectTimer = setTimeout(updateStream, delayMs);
    }

    function updateStream(): void {
      const bbox = selectStreamBbox(getState());
      if (!bbox) {
        closeStream();
      } else if (!connection) {
        clearTimeout(reconnectTimer);
        connection = hazardStream.connect({
          onOpen: handleOpen,
          onClose: handleClose,
          onHazard: (hazard) => dispatch(hazardReceived(hazard)),
        });
      } else if (openedAtMs !== null) {
        connection.setBoundingBox(bbox);
      }
    }

    dispatch(watchSelector(selectStreamBbox, updateStream));
    // Android pauses timers in the background, where a ride still changes with every fix.
    dispatch(
      addAppListener({
        actionCreator: rideChanged,
        effect: () => {
          if (!connection && Date.now() >= reconnectAtMs) updateStream();
        },
      }),
    );
  };
