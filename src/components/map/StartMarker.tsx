import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import type { Coordinate } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

const SIZE = 20;

export const StartMarker = memo(function StartMarker({
  coordinate,
}: {
  coordinate: Coordinate;
}) {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors, scheme } = useTheme();
  return (
    <map.Marker
      key={scheme}
      coordinate={coordinate}
      size={SIZE}
      zIndex={50}
      label={t('common.map.start')}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={7}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={4}
        />
      </Svg>
    </map.Marker>
  );
});
