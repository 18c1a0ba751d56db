import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { LED_COUNT } from '@/bell/frames';
import { useTheme, type ColorName } from '@/theme';

const LED_RING_RADIUS = 40;

const LIT_LEDS = {
  off: [],
  bearing: [1],
  turn: [2, 3, 4],
  all: [...Array(LED_COUNT).keys()],
} satisfies Record<string, number[]>;

interface BellDrawingProps {
  pattern: keyof typeof LIT_LEDS;
  color?: ColorName;
}

/** The bell from above, 100 units across and centred on the origin. */
export function BellDrawing({
  pattern,
  color = 'bellLight',
}: BellDrawingProps) {
  const { colors } = useTheme();
  const litLeds: number[] = LIT_LEDS[pattern];
  return (
    <G>
      <Defs>
        <RadialGradient id='dome' cx='38%' cy='32%' r='75%'>
          <Stop offset={0} stopColor={colors.bellDomeLight} />
          <Stop offset={1} stopColor={colors.bellDomeShade} />
        </RadialGradient>
      </Defs>
      <Path
        d='M-30 32L-50 52'
        stroke={colors.bellDomeShade}
        strokeWidth={9}
        strokeLinecap='round'
      />
      <Circle r={50} fill={colors.bellBody} />
      {LIT_LEDS.all.map((index) => (
        <G key={index} transform={`rotate(${(360 * index) / LED_COUNT})`}>
          {litLeds.includes(index) && (
            <Circle
              cy={-LED_RING_RADIUS}
              r={7.5}
              fill={colors[color]}
              opacity={0.35}
            />
          )}
          <Circle
            cy={-LED_RING_RADIUS}
            r={3.8}
            fill={litLeds.includes(index) ? colors[color] : colors.bellLedOff}
          />
        </G>
      ))}
      <Circle r={30} fill='url(#dome)' />
      <Circle r={4.5} fill={colors.bellBody} />
    </G>
  );
}

export function BellIllustration({
  size,
  ...drawing
}: BellDrawingProps & { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox='-80 -80 160 160'>
      <Circle r={80} fill={colors.primarySoft} />
      <BellDrawing {...drawing} />
    </Svg>
  );
}
