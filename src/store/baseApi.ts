import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { toApiFailure, type ApiFailure } from '@/api/httpClient';
import type { Services } from '@/services';

type ServiceCall = (
  services: Services,
  signal: AbortSignal,
) => Promise<unknown>;

const callService: BaseQueryFn<ServiceCall, unknown, ApiFailure> = async (
  call,
  { extra, signal },
) => {
  try {
    return { data: await call(extra as Services, signal) };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
};

/** Features add endpoints with `injectEndpoints`. An endpoint's `query` returns the service call to make. */
export const baseApi = createApi({
  baseQuery: callService,
  endpoints: () => ({}),
});
