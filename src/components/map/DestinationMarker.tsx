import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

export const DESTINATION_MARKER_SIZE = 40;

export const DestinationMarker = memo(function DestinationMarker({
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
      size={DESTINATION_MARKER_SIZE}
      anchor={{ x: 0.5, y: 1 }}
      zIndex={60}
      label={t('common.map.destination')}
    >
      <Svg
        width={DESTINATION_MARKER_SIZE}
        height={DESTINATION_MARKER_SIZE}
        viewBox='0 0 40 40'
      >
        <Path
          d='M20 38.5C14 31 7 24 7 14.5a13 13 0 0 1 26 0C33 24 26 31 20 38.5Z'
          fill={colors.pin}
          stroke={colors.markerRing}
          strokeWidth={2}
          strokeLinejoin='round'
        />
        <Circle cx={20} cy={14.5} r={4.5} fill={colors.markerRing} />
      </Svg>
    </map.Marker>
  );
});
