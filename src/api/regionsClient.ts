import type { AxiosInstance } from 'axios';

import type { Region, Schemas } from './types';

export async function fetchRegions(http: AxiosInstance): Promise<Region[]> {
  return (await http.get<Schemas['RegionList']>('/regions')).data.regions;
}
