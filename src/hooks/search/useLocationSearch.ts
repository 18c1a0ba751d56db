import { useEffect } from 'react';

import type { Coordinate, SearchResult } from '@/api/types';
import { useReconnectHandler } from '@/hooks/common/useReconnectHandler';
import { useLazySearchLocationsQuery } from '@/store/planning/planningApi';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

export interface LocationSearch {
  status: 'idle' | 'searching' | 'done' | 'unavailable';
  /** While searching, the previous results stay, so that the list does not flicker. */
  results: SearchResult[];
  retrySearch(): void;
}

export function useLocationSearch(
  query: string,
  bias: Coordinate | null,
): LocationSearch {
  const [search, { data = [], error, isFetching, originalArgs }] =
    useLazySearchLocationsQuery();
  const isSearchable = query.length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!isSearchable) return;
    let request: ReturnType<typeof search> | undefined;
    const timer = setTimeout(() => {
      request = search({ query, bias }, true);
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      request?.abort();
    };
  }, [search, query, bias, isSearchable]);

  const retrySearch = (): void => void search({ query, bias });
  useReconnectHandler(() => {
    if (error && isSearchable) retrySearch();
  });

  const isAborted =
    error !== undefined && 'name' in error && error.name === 'AbortError';
  if (!isSearchable) return { status: 'idle', results: [], retrySearch };
  if (isFetching || isAborted || originalArgs?.query !== query)
    return { status: 'searching', results: data, retrySearch };
  return error
    ? { status: 'unavailable', results: [], retrySearch }
    : { status: 'done', results: data, retrySearch };
}
