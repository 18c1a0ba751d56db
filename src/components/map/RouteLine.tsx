import { memo } from 'react';

import type { Position } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

const VARIANTS = {
  alternative: { color: 'routeMuted', width: 5, zIndex: 10 },
  selected: { color: 'primary', width: 6, zIndex: 20 },
  ridden: { color: 'routeMuted', width: 6, zIndex: 15 },
} as const;

const CASING_WIDTH = 1.5;

interface RouteLineProps {
  positions: Position[];
  variant: keyof typeof VARIANTS;
  onPress?(): void;
}

export const RouteLine = memo(function RouteLine({
  positions,
  variant,
  onPress,
}: RouteLineProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  const { color, width, zIndex } = VARIANTS[variant];
  return (
    <>
      <map.Line
        positions={positions}
        color={colors.routeCasing}
        width={width + 2 * CASING_WIDTH}
        zIndex={zIndex}
      />
      <map.Line
        positions={positions}
        color={colors[color]}
        width={width}
        zIndex={zIndex + 1}
        onPress={onPress}
      />
    </>
  );
});
