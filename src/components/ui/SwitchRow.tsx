import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The row takes the touches, because the system's switch is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...texts }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...texts}
      isChecked={value}
      onPress={() => onChange(!value)}
      detail={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.banner, false: colors.borderStrong }}
            thumbColor={colors.onBanner}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
