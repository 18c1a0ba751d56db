import { useEffect, useState } from 'react';

import { findRouteDetails } from '@/database/savedRouteRepository';
import type { RouteDetails } from '@/offline/savedRoute';
import { useServices } from '@/services/ServicesContext';

/** Reads a saved route's geometry and steps. Returns null when they cannot be read. */
export function useRouteDetails(
  routeId: string,
): RouteDetails | 'loading' | null {
  const { database } = useServices();
  const [loaded, setLoaded] = useState<{
    routeId: string;
    details: RouteDetails | null;
  }>();

  useEffect(() => {
    void findRouteDetails(database, routeId)
      .catch(() => null)
      .then((details) => setLoaded({ routeId, details }));
  }, [database, routeId]);

  return loaded?.routeId === routeId ? loaded.details : 'loading';
}
