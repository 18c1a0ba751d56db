import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/common/useFontScale';
import { radius, spacing, tones, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone | 'solid';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { foreground, background } =
    tone === 'solid'
      ? ({ foreground: 'onPrimary', background: 'primary' } as const)
      : tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14 * fontScale} color={foreground} />}
      <AppText variant='small' color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.lg,
  },
});
