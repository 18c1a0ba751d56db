import type { AxiosInstance } from 'axios';

import type { BoundingBox, Hazard, Schemas } from './types';

export type HazardPage = Schemas['HazardPage'];

export async function postHazard(
  http: AxiosInstance,
  body: Schemas['HazardSubmission'],
): Promise<Hazard> {
  return (await http.post('/hazards', body)).data;
}

export async function fetchHazardPage(
  http: AxiosInstance,
  query: { bbox: BoundingBox; since: string; cursor: string | null },
): Promise<HazardPage> {
  const params = { ...query, bbox: query.bbox.join(',') };
  return (await http.get('/hazards', { params })).data;
}

export async function fetchAccountHazardPage(
  http: AxiosInstance,
  cursor: string | null,
): Promise<HazardPage> {
  return (await http.get('/account/hazards', { params: { cursor } })).data;
}
