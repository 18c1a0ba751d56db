import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { Size } from '@/components/map/camera';
import { AppText } from '@/components/ui/AppText';
import type { Point } from '@/services/map';
import { useServices } from '@/services/ServicesContext';
import { radius, spacing, useTheme } from '@/theme';

import { CALLOUT_GAP, type Callout } from './calloutLayout';

/** From the junction to the tail's tip and to its base, which the bubble hides. */
const TAIL_START = 5;
const TAIL_END = CALLOUT_GAP + 10;
const TAIL_HALF_WIDTH = 9;

function formatTailPoints(junction: Point, direction: Point): string {
  const scale = TAIL_HALF_WIDTH / Math.hypot(direction.x, direction.y);
  const formatPoint = (along: number, across: number): string =>
    [
      junction.x + along * direction.x - across * direction.y,
      junction.y + along * direction.y + across * direction.x,
    ].join(',');
  return [
    formatPoint(TAIL_START, 0),
    formatPoint(TAIL_END, scale),
    formatPoint(TAIL_END, -scale),
  ].join(' ');
}

function CalloutText({ text }: { text: string }) {
  return (
    <AppText
      variant='bodyStrong'
      color='onBanner'
      align='center'
      style={styles.text}
    >
      {text}
    </AppText>
  );
}

/** A street name beside its junction. Markers stay upright on a rotated map. */
export const TurnCallout = memo(function TurnCallout({
  callout: { step, text, size, direction },
  isNext,
}: {
  callout: Callout;
  isNext: boolean;
}) {
  const { map } = useServices();
  const { colors, scheme } = useTheme();
  // On the dark map, bannerNeutral is the colour of the streets.
  const mutedColor =
    scheme === 'dark' ? colors.borderStrong : colors.bannerNeutral;
  const color = isNext ? colors.banner : mutedColor;
  const width = size.width + 2 * CALLOUT_GAP;
  const height = size.height + 2 * CALLOUT_GAP;
  const anchor = { x: (1 - direction.x) / 2, y: (1 - direction.y) / 2 };
  const junction = { x: anchor.x * width, y: anchor.y * height };
  return (
    <map.Marker
      key={[text, color, width, height, anchor.x, anchor.y].join()}
      coordinate={step}
      size={height}
      width={width}
      anchor={anchor}
      zIndex={1}
      label={text}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Polygon points={formatTailPoints(junction, direction)} fill={color} />
      </Svg>
      <View style={[styles.bubble, size, { backgroundColor: color }]}>
        <CalloutText text={text} />
      </View>
    </map.Marker>
  );
});

/** Measures a callout's text invisibly, at the rider's text size. A marker needs its size in advance. */
export function CalloutSizer({
  text,
  onMeasure,
}: {
  text: string;
  onMeasure(text: string, size: Size): void;
}) {
  return (
    <View aria-hidden style={styles.sizer}>
      <View
        testID='callout-sizer'
        onLayout={({ nativeEvent: { layout } }) =>
          // The extra point keeps rounding from wrapping the text.
          onMeasure(text, {
            width: Math.ceil(layout.width) + 1,
            height: Math.ceil(layout.height),
          })
        }
      >
        <CalloutText text={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radius.sm },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  sizer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    opacity: 0,
    pointerEvents: 'none',
  },
});
