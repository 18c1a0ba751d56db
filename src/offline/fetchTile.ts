import type { AxiosInstance } from 'axios';

import { toApiFailure } from '@/api/httpClient';
import { getBackoffDelayMs, MAX_BACKOFF_DELAY_MS } from '@/utils/backoff';

import type { Tile, TileVariant } from './tilePaths';

const MAX_ATTEMPT_COUNT = 4;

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
  { scheme, layer }: TileVariant,
  { z, x, y }: Tile,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const response = await http.get<ArrayBuffer>(`/tiles/${z}/${x}/${y}`, {
        params: { theme: scheme, layer },
        responseType: 'arraybuffer',
        signal,
      });
      return new Uint8Array(response.data);
    } catch (error) {
      const { status, retryAfterS } = toApiFailure(error);
      if (status === 404) return null;
      const isTransient = !status || status === 429 || status >= 500;
      if (
        signal.aborted ||
        !isTransient ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
      const delayMs = retryAfterS
        ? Math.min(retryAfterS * 1000, MAX_BACKOFF_DELAY_MS)
        : getBackoffDelayMs(attemptCount - 1);
      await waitForRetry(delayMs, signal);
    }
  }
}
