import { Circle, G, Path, Rect } from 'react-native-svg';

import { BellDrawing } from '@/components/bell/BellIllustration';
import { useTheme, type ColorName } from '@/theme';

const STREETS =
  'M-330 -190L330 -140M-330 -85L330 -35M-330 30L330 80M-330 125L330 175M-330 230L330 280' +
  'M-170 -330L-220 330M-75 -330L-125 330M20 -330L-30 330M125 -330L75 330M225 -330L175 330';
const ROUTE =
  'M-107.5 100L-103.5 47L-10 54C25 45 -15 -15 30 -30S85 -20 104 -52L106 -80';

const TREES = [
  [14, -44],
  [30, -46],
  [42, 46],
  [80, 47],
  [84, -4],
  [70, -10],
  [-124, 66],
  [-138, 84],
  [-126, 112],
];

/** Four houses in each block between STREETS, in coordinates that are aligned with them. */
const BUILDINGS = [-290, -195, -100, -5, 98, 198]
  .flatMap((x) =>
    [-265, -162, -58, 54, 148].map(
      (y) =>
        `M${x + 15} ${y + 16}h28v30h-28Zm35 0h31v22h-31Zm0 29h31v38h-31Zm-35 8h28v30h-28Z`,
    ),
  )
  .join('');

function TownDrawing() {
  const { colors } = useTheme();
  return (
    <G fill='none' strokeLinecap='round' strokeLinejoin='round'>
      <Rect x={-330} y={-330} width={660} height={660} fill={colors.mapLand} />
      <Path d={BUILDINGS} transform='rotate(4.3)' fill={colors.mapBuilding} />
      <Path
        d='M-1 -60L104 -52L95 62L-10 54ZM-197 40L-103 47L-111 142L-205 135Z'
        fill={colors.mapGreen}
      />
      <Path
        d='M-330 -10C-200 10 -150 -30 -110 -90S-30 -200 60 -330'
        stroke={colors.mapWater}
        strokeWidth={34}
      />
      <Circle cx={58} cy={20} r={19} fill={colors.mapWater} />
      {TREES.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={6} fill={colors.wayQuietStreet} />
      ))}
      <Path d={STREETS} stroke={colors.mapBuilding} strokeWidth={13} />
      <Path d={STREETS} stroke={colors.mapStreet} strokeWidth={11} />
    </G>
  );
}

function PositionDrawing({ x, y }: { x: number; y: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={26} fill={colors.banner} opacity={0.2} />
      <Circle
        r={11}
        fill={colors.banner}
        stroke={colors.markerRing}
        strokeWidth={4}
      />
    </G>
  );
}

function RingsDrawing({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return [100, 135, 170, 205].map((radius) => (
    <Circle key={radius} r={radius} fill={colors[color]} opacity={0.07} />
  ));
}

export function RouteDrawing() {
  const { colors } = useTheme();
  return (
    <G fill='none' strokeLinecap='round' strokeLinejoin='round'>
      <TownDrawing />
      <Path d={ROUTE} stroke={colors.routeCasing} strokeWidth={12} />
      <Path d={ROUTE} stroke={colors.primary} strokeWidth={7} />
      <PositionDrawing x={-107.5} y={100} />
      <G transform='translate(-72 -62) scale(0.9)'>
        <Circle r={56} fill={colors.surface} />
        <BellDrawing pattern='turn' />
      </G>
      <G transform='translate(106 -80)'>
        <Path
          d='M0 0C-7 -9 -16 -17 -16 -28a16 16 0 0 1 32 0C16 -17 7 -9 0 0Z'
          fill={colors.pin}
          stroke={colors.markerRing}
          strokeWidth={2.5}
        />
        <Circle cy={-28} r={5.5} fill={colors.markerRing} />
      </G>
    </G>
  );
}

export function LocationDrawing() {
  return (
    <G>
      <TownDrawing />
      <G transform='translate(-6 0) scale(0.6)'>
        <RingsDrawing color='banner' />
      </G>
      <PositionDrawing x={-6} y={0} />
    </G>
  );
}

export function LockedPhoneDrawing() {
  const { colors } = useTheme();
  return (
    <G fill='none' strokeLinecap='round' strokeLinejoin='round'>
      <RingsDrawing color='primary' />
      <G transform='translate(-72 0) rotate(-6)'>
        <Rect
          x={-48}
          y={-95}
          width={96}
          height={190}
          rx={18}
          fill={colors.bellBody}
          stroke={colors.bellLedOff}
          strokeWidth={3}
        />
        <Path
          d='M-9 -42v-8a9 9 0 0 1 18 0v8'
          stroke={colors.bellDomeShade}
          strokeWidth={4}
        />
        <Rect
          x={-15}
          y={-42}
          width={30}
          height={24}
          rx={5}
          fill={colors.bellDomeShade}
        />
        <Rect
          x={-38}
          y={14}
          width={76}
          height={44}
          rx={10}
          fill={colors.banner}
        />
        <Path
          d='M-26 47v-9a7 7 0 0 1 7-7h9m-5 -6l6 6l-6 6M2 31h24M2 42h15'
          stroke={colors.onBanner}
          strokeWidth={3.5}
        />
      </G>
      <Path
        d='M-4 -10a16 16 0 0 1 0 20M7 -19a30 30 0 0 1 0 38'
        stroke={colors.primary}
        strokeWidth={4}
      />
      <G transform='translate(84 0)'>
        <BellDrawing pattern='turn' />
      </G>
    </G>
  );
}

export function HandlebarDrawing({ isPaired }: { isPaired: boolean }) {
  const { colors } = useTheme();
  return (
    <G fill='none' strokeLinecap='round'>
      <RingsDrawing color={isPaired ? 'success' : 'primary'} />
      <Path
        d='M-330 60C-150 20 150 20 330 60'
        stroke={colors.borderStrong}
        strokeWidth={34}
      />
      <Path
        d='M96 -34a60 60 0 0 1 0 52M113 -44a85 85 0 0 1 0 72'
        transform='rotate(-22)'
        stroke={isPaired ? colors.success : colors.primary}
        strokeWidth={5}
      />
      <G transform='scale(1.55)'>
        {isPaired ? (
          <BellDrawing pattern='all' color='bellLightSuccess' />
        ) : (
          <BellDrawing pattern='turn' />
        )}
      </G>
    </G>
  );
}
