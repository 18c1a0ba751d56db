import type { AppThunk } from '../effects';

export const startMarks = (): AppThunk<Promise<void>> => async () => {};
