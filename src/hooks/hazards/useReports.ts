import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { selectIsOnline } from '@/store/app/appSlice';
import {
  hazardsApi,
  useGetAccountHazardsInfiniteQuery,
} from '@/store/hazards/hazardsApi';
import { useAppSelector } from '@/store/hooks';
import {
  selectReportedMarks,
  selectSendingMarkId,
} from '@/store/marks/marksSlice';
import { buildReportList } from '@/store/marks/reportList';
import { selectAccountId } from '@/store/session/sessionSlice';

/** The rider's reports: this phone's at once, and the account's others as their pages arrive. */
export function useReports() {
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const accountId = useAppSelector(selectAccountId);
  const marks = useAppSelector(selectReportedMarks, shallowEqual);
  const sendingMarkId = useAppSelector(selectSendingMarkId);
  const queryArgument = accountId ? { accountId } : skipToken;

  // Subscribing again, on focus or reconnect, reloads the list.
  const query = useGetAccountHazardsInfiniteQuery(queryArgument, {
    skip: !isFocused || !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const { currentData } =
    hazardsApi.endpoints.getAccountHazards.useInfiniteQueryState(queryArgument);

  const reports = useMemo(() => {
    const hazards = currentData?.pages.flatMap((page) => page.hazards) ?? [];
    return buildReportList(marks, hazards, sendingMarkId);
  }, [currentData, marks, sendingMarkId]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return {
    reports,
    isLoading: query.isFetching && !currentData,
    hasLoadFailed: query.isError,
    loadNextPage,
    reloadReports: query.refetch,
  };
}
