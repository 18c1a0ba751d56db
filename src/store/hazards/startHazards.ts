import type { AppThunk } from '../effects';

export const startHazards = (): AppThunk<Promise<void>> => async () => {};
