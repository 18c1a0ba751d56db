import { definePreference } from '@/database/preferenceRepository';

import { persistSelector } from '../app/persistSelector';
import type { AppThunk } from '../effects';
import { planningRestored, type PlanningState } from './planningSlice';

const storedPlanning = definePreference<PlanningState>('planning');

export const startPlanning =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    const stored = await storedPlanning.read(database);
    if (stored) dispatch(planningRestored(stored));
    dispatch(persistSelector((state) => state.planning, storedPlanning));
  };
