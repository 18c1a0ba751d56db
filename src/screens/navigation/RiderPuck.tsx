import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

export const PUCK_SIZE = 64;

/** The rider's arrow. It is grey while the position is out of date. */
export const RiderPuck = memo(function RiderPuck({
  isStale,
}: {
  isStale: boolean;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isStale ? colors.wayOther : colors.banner;
  return (
    <View accessible role='img' aria-label={t('common.map.yourPosition')}>
      <Svg width={PUCK_SIZE} height={PUCK_SIZE} viewBox='0 0 64 64'>
        <Circle cx={32} cy={32} r={32} fill={color} opacity={0.22} />
        <Circle cx={32} cy={32} r={22} fill={colors.markerRing} />
        <Path
          d='M32 19 41.5 42 32 37.5 22.5 42Z'
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin='round'
        />
      </Svg>
    </View>
  );
});
