import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import { radius, useStyles, type Palette } from '@/theme';

/** Holds the shadow, and brings the touch target to 48 points. */
const SHADOW_MARGIN = 8;

interface HazardPinProps extends PropsWithChildren {
  coordinate: Coordinate;
  label: string;
  diameter?: number;
  onPress?(): void;
}

/** The amber disc that marks hazards on a map. Change its `key` when `children` change. */
export function HazardPin({
  diameter = 32,
  children,
  ...props
}: HazardPinProps) {
  const { map } = useServices();
  const styles = useStyles(createStyles);
  return (
    <map.Marker size={diameter + 2 * SHADOW_MARGIN} zIndex={2} {...props}>
      <View style={[styles.disc, { width: diameter, height: diameter }]}>
        {children}
      </View>
    </map.Marker>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      margin: SHADOW_MARGIN,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.markerRing,
      backgroundColor: colors.hazard,
      boxShadow: '0 1px 4px rgba(15, 20, 28, 0.3)',
    },
  });
