import {
  fetchAccountHazardPage,
  fetchHazardPage,
  type HazardPage,
} from '@/api/hazardsClient';
import type { BoundingBox, Hazard } from '@/api/types';
import type { Services } from '@/services';
import { getHazardCutoff } from '@/utils/hazardAge';

import { baseApi } from '../baseApi';

/** Bounds the download for a view of a whole country. The newest reports come first. */
export const MAX_MAP_HAZARD_COUNT = 2000;

async function fetchMapHazards(
  { http }: Services,
  bbox: BoundingBox,
): Promise<Hazard[]> {
  const since = getHazardCutoff(Date.now()).toISOString();
  const hazards: Hazard[] = [];
  let cursor: string | null = null;
  do {
    const page: HazardPage = await fetchHazardPage(http, {
      bbox,
      since,
      cursor,
    });
    hazards.push(...page.hazards);
    cursor = page.nextCursor;
  } while (cursor && hazards.length < MAX_MAP_HAZARD_COUNT);
  return hazards;
}

export const hazardsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['MapHazards'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getMapHazards: build.query<Hazard[], BoundingBox>({
        query: (bbox) => (services) => fetchMapHazards(services, bbox),
        providesTags: ['MapHazards'],
      }),
      /** The account id is only the cache key, which keeps each account's reports apart. */
      getAccountHazards: build.infiniteQuery<
        HazardPage,
        { accountId: string },
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor ?? undefined,
        },
        query:
          ({ pageParam }) =>
          ({ http }) =>
            fetchAccountHazardPage(http, pageParam),
      }),
    }),
  });

export const { useGetAccountHazardsInfiniteQuery, useGetMapHazardsQuery } =
  hazardsApi;
