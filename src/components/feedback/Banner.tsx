import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import {
  radius,
  shadows,
  sizes,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '@/theme';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** True over a map. */
  isFloating?: boolean;
}

/** A lasting notice about the current state, with an optional action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  isFloating,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  // Over a map, larger text would cover the rider and the controls.
  const maxTextScale = isFloating ? 1.25 : 1.6;
  return (
    <View
      role='alert'
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        isFloating && shadows.floating,
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={22} color={foreground} />
        <View style={styles.texts}>
          <AppText variant='label' maxFontSizeMultiplier={maxTextScale}>
            {title}
          </AppText>
          {message && (
            <AppText
              variant='caption'
              color='textMuted'
              maxFontSizeMultiplier={maxTextScale}
            >
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant='label'
            color={tone === 'neutral' ? 'primary' : foreground}
            maxFontSizeMultiplier={maxTextScale}
          >
            {action.label}
          </AppText>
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
  texts: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
