import type { AppThunk } from '../effects';

export const startPlaces = (): AppThunk<Promise<void>> => async () => {};
