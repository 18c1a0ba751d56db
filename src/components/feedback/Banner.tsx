import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Decoration } from '@/components/ui/Decoration';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale, useIsLargeText } from '@/hooks/common/useFontScale';
import {
  radius,
  shadows,
  sizes,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '@/theme';

export interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** During a ride with enlarged text, `icon` replaces the label, so that the banner stays above the rider. */
  action?: { label: string; icon?: IconName; onPress(): void };
  /** True over a map. */
  isFloating?: boolean;
  /** Enlarges the action's touch target. */
  isRiding?: boolean;
  /** Omits `message`. */
  isCompact?: boolean;
}

/** A lasting notice about the current state, with an optional action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  isFloating,
  isRiding,
  isCompact,
}: BannerProps) {
  const isLargeText = useIsLargeText();
  const fontScale = useFontScale();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const actionColor = tone === 'neutral' ? 'primary' : foreground;
  const actionIcon = isRiding && fontScale > 1 && action?.icon;
  const isStacked = isLargeText && !actionIcon;
  return (
    <View
      role='alert'
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        isFloating && shadows.floating,
      ]}
    >
      <View style={[styles.content, isStacked && styles.fullWidth]}>
        <Decoration>
          <Icon name={icon} size={22} color={foreground} />
        </Decoration>
        <View style={styles.texts}>
          <AppText variant='label'>{title}</AppText>
          {message && !isCompact && (
            <AppText variant='caption' color='textMuted'>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={[
            styles.action,
            isRiding && styles.ridingAction,
            isStacked && styles.stackedAction,
          ]}
        >
          {actionIcon ? (
            <Icon name={actionIcon} size={32} color={actionColor} />
          ) : (
            <AppText variant='label' color={actionColor}>
              {action.label}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
  },
  content: {
    flexGrow: 1,
    flexBasis: 216,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  ridingAction: {
    minHeight: sizes.ridingTouchTarget,
    minWidth: sizes.ridingTouchTarget,
  },
  stackedAction: { marginTop: -spacing.sm },
});
