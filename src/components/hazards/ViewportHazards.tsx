import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hazard } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { useViewportHazards } from '@/hooks/hazards/useViewportHazards';
import type { Camera, Viewport } from '@/services/map';

import { HazardMarkers } from './HazardMarkers';
import { HazardPin } from './HazardPin';

const MAX_SHOWN_COUNT = 99;

interface ViewportHazardsProps {
  viewport: Viewport;
  onSelect(hazard: Hazard): void;
  onZoomTo(camera: Camera): void;
}

/** Map children: the community's hazards around `viewport`, clustered where they would overlap. */
export const ViewportHazards = memo(function ViewportHazards({
  viewport,
  onSelect,
  onZoomTo,
}: ViewportHazardsProps) {
  const { t } = useTranslation();
  const { clusters, hazards } = useViewportHazards(viewport);
  return (
    <>
      <HazardMarkers hazards={hazards} onPress={onSelect} />
      {clusters.map(({ id, count, camera }) => (
        <HazardPin
          key={`${id}:${count}`}
          coordinate={camera.center}
          diameter={count < 10 ? 34 : 40}
          label={t('hazards.cluster', { count })}
          onPress={() => onZoomTo(camera)}
        >
          <AppText variant='label' color='onHazard' allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </HazardPin>
      ))}
    </>
  );
});
