import { useEffect, useState } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { LED_COUNT } from '@/bell/frames';

import type { FakeBell } from '../../test/fakes/fakeBell';
import { getBellPattern, type BellPattern } from './bellPatterns';

const CUE_DURATION_MS = 2500;

/** A cue shows for CUE_DURATION_MS, over the bearing. */
function useBellPattern(bell: FakeBell): BellPattern | null {
  const [bearing, setBearing] = useState<BellPattern | null>(null);
  const [cue, setCue] = useState<BellPattern | null>(null);

  useEffect(
    () =>
      bell.frameEvents.subscribe((frame) => {
        const pattern = getBellPattern(frame);
        if (frame.type === 'arrival') setBearing(null);
        if (frame.type === 'bearing' || frame.type === 'rideEnd')
          setBearing(pattern);
        else if (pattern) setCue(pattern);
      }),
    [bell],
  );
  useEffect(() => {
    const timer = setTimeout(() => setCue(null), CUE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [cue]);

  return cue ?? bearing;
}

export function BellLightRing({
  bell,
  size,
}: {
  bell: FakeBell;
  size: number;
}) {
  const pattern = useBellPattern(bell);
  return (
    <Svg width={size} height={size} viewBox='-50 -50 100 100'>
      <Circle r={50} fill='#171C23' />
      <Circle r={28} fill='#AAB2BD' stroke='#5B6470' strokeWidth={2} />
      <Circle r={5} fill='#EDF0F4' />
      {Array.from({ length: LED_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / LED_COUNT;
        const isLit = pattern?.leds.includes(index);
        return (
          <Circle
            key={index}
            cx={39 * Math.sin(angle)}
            cy={-39 * Math.cos(angle)}
            r={isLit ? 6 : 4}
            fill={isLit ? pattern?.color : '#3C4552'}
          />
        );
      })}
    </Svg>
  );
}
