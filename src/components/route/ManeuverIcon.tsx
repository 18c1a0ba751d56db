import { StyleSheet, View } from 'react-native';

import type { Maneuver, Step } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme';

const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: 'navigation',
  turnLeft: 'arrow-left-top-bold',
  turnRight: 'arrow-right-top-bold',
  slightLeft: 'arrow-top-left-thick',
  slightRight: 'arrow-top-right-thick',
  straight: 'arrow-up-thick',
  uTurn: 'arrow-u-down-left-bold',
  // A ring with no direction, because roundabouts turn either way.
  roundabout: 'circle-outline',
  arrive: 'flag-checkered',
};

export const TRAVEL_MODE_ICONS: Record<Step['travelMode'], IconName> = {
  ride: 'bike',
  walk: 'walk',
  stairs: 'stairs',
  ferry: 'ferry',
};

interface ManeuverIconProps {
  step: Pick<Step, 'maneuver' | 'roundaboutExit'>;
  size: number;
  color: ColorName;
}

export function ManeuverIcon({ step, size, color }: ManeuverIconProps) {
  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      <Icon name={MANEUVER_ICONS[step.maneuver]} size={size} color={color} />
      {step.maneuver === 'roundabout' && (
        <AppText
          variant='heading'
          color={color}
          allowFontScaling={false}
          style={[styles.exit, { fontSize: size * 0.46, lineHeight: size }]}
        >
          {step.roundaboutExit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  exit: { position: 'absolute' },
});
