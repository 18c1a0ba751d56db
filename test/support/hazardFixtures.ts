import type { Hazard } from '@/api/types';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';

let hazardCount = 0;

export function buildHazard(fields: Partial<Hazard> = {}): Hazard {
  return {
    id: `hazard-${hazardCount++}`,
    ...FIXED_ORIGIN,
    category: 'pothole',
    note: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
