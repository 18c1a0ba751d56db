import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** A failed call. `code` is the server's, `network` when no reply arrived, or `unknown`. */
export interface ApiFailure {
  code: string;
  status?: number;
  retryAfterS?: number;
}

export function toApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | null>(error)) {
    return { code: 'unknown' };
  }
  if (!error.response) return { code: 'network' };
  return {
    code: error.response.data?.code ?? 'unknown',
    status: error.response.status,
    retryAfterS: Number(error.response.headers['retry-after']) || undefined,
  };
}
