import { useTranslation } from 'react-i18next';

import type { Route } from '@/api/types';
import { showToast } from '@/components/feedback/toast';
import { buildGpx, buildGpxFileName } from '@/gpx/buildGpx';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that opens the share sheet with a route as GPX. */
export function useShareGpx(): (name: string, route: Route) => Promise<void> {
  const { t } = useTranslation();
  const { documents } = useServices();
  return async (name, route) => {
    try {
      await documents.shareGpx(
        buildGpxFileName(name),
        buildGpx(name, route.geometry.coordinates),
      );
    } catch {
      showToast({ icon: 'alert-circle', message: t('gpx.shareFailed') });
    }
  };
}
