import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/theme';
import { measureTurnDeg } from '@/utils/geo';

const ROTATION_DURATION_MS = 300;

interface CompassNeedleProps {
  /** Clockwise from the top of the screen. */
  angleDeg: number;
  size: number;
  color: ColorName;
}

export function CompassNeedle({ angleDeg, size, color }: CompassNeedleProps) {
  const rotationDeg = useSharedValue(angleDeg);
  // Not wrapped to 360, so that the needle takes the short way from 350° to 10°.
  const targetDegRef = useRef(angleDeg);
  useEffect(() => {
    targetDegRef.current += measureTurnDeg(targetDegRef.current, angleDeg);
    rotationDeg.set(
      withTiming(targetDegRef.current, { duration: ROTATION_DURATION_MS }),
    );
  }, [angleDeg, rotationDeg]);
  const style = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={style}>
      <Icon name='navigation' size={size} color={color} />
    </Animated.View>
  );
}
