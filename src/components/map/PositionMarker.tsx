import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import type { Coordinate } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

const SIZE = 48;
const RADIUS = SIZE / 2;

export const PositionMarker = memo(function PositionMarker({
  coordinate,
}: {
  coordinate: Coordinate;
}) {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors } = useTheme();
  return (
    <map.Marker
      coordinate={coordinate}
      size={SIZE}
      zIndex={30}
      label={t('common.map.yourPosition')}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS}
          fill={colors.banner}
          opacity={0.18}
        />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={9}
          fill={colors.banner}
          stroke={colors.markerRing}
          strokeWidth={3.5}
        />
      </Svg>
    </map.Marker>
  );
});
