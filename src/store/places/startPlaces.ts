import { addAppListener, type AppThunk } from '../effects';
import { startAccountSync } from '../session/accountSync';
import { accountDeleted, sessionLoaded } from '../session/sessionSlice';
import { placeSyncRequested } from './placesSlice';
import { deleteAccountPlaces, restorePlaces } from './placeStorage';
import { syncPlaces } from './syncPlaces';

export const startPlaces = (): AppThunk<Promise<void>> => async (dispatch) => {
  async function restoreAndSync(): Promise<void> {
    await dispatch(restorePlaces());
    dispatch(placeSyncRequested());
  }

  dispatch(startAccountSync(placeSyncRequested, syncPlaces));
  dispatch(
    addAppListener({ actionCreator: sessionLoaded, effect: restoreAndSync }),
  );
  dispatch(
    addAppListener({
      actionCreator: accountDeleted,
      effect: ({ payload }) => dispatch(deleteAccountPlaces(payload.accountId)),
    }),
  );
  await restoreAndSync();
};
