import { isAxiosError, type AxiosInstance } from 'axios';

import type { ColorScheme } from '@/theme';

import type { Tile } from './tilePaths';

const MAX_ATTEMPT_COUNT = 4;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForRetry(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
    signal.addEventListener('abort', finishWait);
  });
}

/** Resolves to the tile's PNG, or to null outside the server's coverage. Retries transient failures. */
export async function fetchTile(
  http: AxiosInstance,
  scheme: ColorScheme,
  { z, x, y }: Tile,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const response = await http.get<ArrayBuffer>(`/tiles/${z}/${x}/${y}`, {
        params: { theme: scheme },
        responseType: 'arraybuffer',
        signal,
      });
      return new Uint8Array(response.data);
    } catch (error) {
      if (signal.aborted || !isAxiosError(error)) throw error;
      const status = error.response?.status;
      if (status === 404) return null;
      const isTransient = !status || status === 429 || status >= 500;
      if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      const delayMs =
        Number(error.response?.headers['retry-after']) * 1000 ||
        FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
      await waitForRetry(Math.min(delayMs, MAX_RETRY_DELAY_MS), signal);
    }
  }
}
