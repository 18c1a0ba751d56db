import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getPathEnds, THUMBNAIL_SIZE } from '@/offline/thumbnailPath';
import { radius, useTheme } from '@/theme';

const SIZE = 76;
const MARGIN = 22;
const VIEW_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;

export function RouteThumbnail({ path }: { path: string }) {
  const { colors } = useTheme();
  const { start, end } = getPathEnds(path);
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.primarySoft }]}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`}
      >
        <Path
          d={path}
          fill='none'
          stroke={colors.primary}
          strokeWidth={6}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
        <Circle
          cx={start.x}
          cy={start.y}
          r={7}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={4}
        />
        <Circle
          cx={end.x}
          cy={end.y}
          r={8}
          fill={colors.pin}
          stroke={colors.primarySoft}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.md } });
