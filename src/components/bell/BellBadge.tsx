import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useBellStatus } from '@/hooks/bell/useBellStatus';
import { radius, sizes, spacing, tones, useTheme } from '@/theme';

interface BellBadgeProps {
  /** The icon alone still tells connected, disconnected and low battery apart. */
  isIconOnly?: boolean;
  onPress?(): void;
}

export function BellBadge({ isIconOnly, onPress }: BellBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone, shortText, description } = useBellStatus();
  const { foreground, background } = tones[tone];
  const label = t('bell.badgeLabel', { description });
  const badge = (
    <View
      style={[
        styles.badge,
        isIconOnly && styles.iconOnly,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={isIconOnly ? 24 : 18} color={foreground} />
      {!isIconOnly && (
        <AppText variant='label' color={foreground} isNumeric>
          {shortText}
        </AppText>
      )}
    </View>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      {badge}
    </Touchable>
  ) : (
    <View accessible role='img' aria-label={label}>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  iconOnly: { minHeight: sizes.touchTarget },
});
