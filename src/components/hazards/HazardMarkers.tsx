import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hazard } from '@/api/types';
import { Icon } from '@/components/ui/Icon';

import { HAZARD_ICONS } from './hazardCategories';
import { HazardPin } from './HazardPin';

interface HazardMarkersProps {
  hazards: Hazard[];
  onPress?(hazard: Hazard): void;
}

export const HazardMarkers = memo(function HazardMarkers({
  hazards,
  onPress,
}: HazardMarkersProps) {
  const { t } = useTranslation();
  return hazards.map((hazard) => (
    <HazardPin
      key={hazard.id}
      coordinate={hazard}
      label={t(`hazards.categories.${hazard.category}`)}
      onPress={onPress && (() => onPress(hazard))}
    >
      <Icon name={HAZARD_ICONS[hazard.category]} size={18} color='onHazard' />
    </HazardPin>
  ));
});
