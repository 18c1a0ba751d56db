import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { Coordinate } from '@/api/types';
import type { RouteOption } from '@/guidance/routeScore';
import { useReconnectHandler } from '@/hooks/common/useReconnectHandler';
import { selectIsOnline } from '@/store/app/appSlice';
import { useAppSelector } from '@/store/hooks';
import { usePlanRoutesQuery } from '@/store/planning/planningApi';
import { pickCoordinate } from '@/utils/geo';

const FINAL_FAILURES = [
  'outside_coverage',
  'no_route',
  'max_distance_exceeded',
] as const;
const NO_ROUTES: RouteOption[] = [];

export type RouteFailure =
  (typeof FINAL_FAILURES)[number] | 'offline' | 'other';

interface RouteOptions {
  routes: RouteOption[];
  selectedRoute: RouteOption | undefined;
  failure: RouteFailure | null;
  selectRoute(index: number): void;
  retryPlanning(): void;
}

export function useRouteOptions(
  origin: Coordinate | null,
  destination: Coordinate,
): RouteOptions {
  const isOnline = useAppSelector(selectIsOnline);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const {
    currentData: routes = NO_ROUTES,
    error,
    isFetching,
    refetch,
  } = usePlanRoutesQuery(
    origin
      ? {
          origin: pickCoordinate(origin),
          destination: pickCoordinate(destination),
        }
      : skipToken,
  );

  const finalFailure = FINAL_FAILURES.find((code) => code === error?.code);
  useReconnectHandler(() => {
    if (error && !finalFailure) void refetch();
  });

  return {
    routes,
    selectedRoute: routes[selectedIndex] ?? routes[0],
    failure:
      error && !isFetching
        ? (finalFailure ?? (isOnline ? 'other' : 'offline'))
        : null,
    selectRoute: setSelectedIndex,
    retryPlanning: () => void refetch(),
  };
}
