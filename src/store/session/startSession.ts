import type { AppThunk } from '../effects';

export const startSession = (): AppThunk<Promise<void>> => async () => {};
