import type { AppThunk } from '../effects';

export const startRideController =
  (): AppThunk<Promise<void>> => async () => {};
