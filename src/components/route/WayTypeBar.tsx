import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route, WayType } from '@/api/types';
import { measureWayTypes } from '@/utils/wayTypeLengths';
import { radius, useTheme, type ColorName } from '@/theme';

export const WAY_TYPE_COLORS: Record<WayType, ColorName> = {
  cycleway: 'wayCycleway',
  quietStreet: 'wayQuietStreet',
  cycleLane: 'wayCycleLane',
  mainRoad: 'wayMainRoad',
  footway: 'wayOther',
  ferry: 'routeMuted',
  unknown: 'wayOther',
};

/** The share of each way type, calmest first. Decorative: the text beside it gives the figures. */
export function WayTypeBar({ route }: { route: Route }) {
  const { colors } = useTheme();
  const lengths = useMemo(() => measureWayTypes(route), [route]);
  return (
    <View aria-hidden style={styles.bar}>
      {lengths.map(({ wayType, distanceM }) => (
        <View
          key={wayType}
          style={[
            styles.segment,
            {
              flexGrow: distanceM,
              backgroundColor: colors[WAY_TYPE_COLORS[wayType]],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6 },
  segment: { flexBasis: 6, borderRadius: radius.pill },
});
