import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';
import { BRAND_MARK_PATH } from '@/theme/brandMark';

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox='-20 -20 140 140'>
      <Rect
        x={-20}
        y={-20}
        width={140}
        height={140}
        rx={32}
        fill={colors.banner}
      />
      <Path d={BRAND_MARK_PATH} fillRule='evenodd' fill={colors.onBanner} />
    </Svg>
  );
}
