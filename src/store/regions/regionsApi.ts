import { fetchRegions } from '@/api/regionsClient';
import type { Region } from '@/api/types';

import { selectIsOnline } from '../app/appSlice';
import { baseApi } from '../baseApi';
import { useAppSelector } from '../hooks';

const regionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getRegions: build.query<Region[], void>({
      query:
        () =>
        ({ http }) =>
          fetchRegions(http),
    }),
  }),
});

/** Returns the regions that the server covers, or undefined while they are unknown. */
export function useRegions(): Region[] | undefined {
  const isOnline = useAppSelector(selectIsOnline);
  return regionsApi.useGetRegionsQuery(undefined, { skip: !isOnline }).data;
}
