import type { AppThunk } from '../effects';

export const startPlanning = (): AppThunk<Promise<void>> => async () => {};
