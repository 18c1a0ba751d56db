import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/toast';
import { findRouteDetails } from '@/database/savedRouteRepository';
import { useStartRide } from '@/hooks/navigation/useStartRide';
import type { RouteDetails, SavedRoute } from '@/offline/savedRoute';
import { useServices } from '@/services/ServicesContext';

import { useShareGpx } from './useShareGpx';

interface SavedRouteActions {
  rideRoute(): Promise<void>;
  shareRoute(): Promise<void>;
}

/** The actions that need a saved route's geometry, which they read on demand. */
export function useSavedRouteActions({
  id,
  name,
}: SavedRoute): SavedRouteActions {
  const { t } = useTranslation();
  const { database } = useServices();
  const startRide = useStartRide();
  const shareGpx = useShareGpx();

  async function runWithDetails(
    action: (details: RouteDetails) => Promise<void>,
  ): Promise<void> {
    const details = await findRouteDetails(database, id).catch(() => null);
    if (details) await action(details);
    else showToast({ icon: 'alert-circle', message: t('offline.openFailed') });
  }

  return {
    rideRoute: () =>
      runWithDetails(({ route, destination }) =>
        startRide({ route, destination, savedRouteId: id }),
      ),
    shareRoute: () => runWithDetails(({ route }) => shareGpx(name, route)),
  };
}
