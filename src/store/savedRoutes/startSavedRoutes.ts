import type { AppThunk } from '../effects';

export const startSavedRoutes = (): AppThunk<Promise<void>> => async () => {};
