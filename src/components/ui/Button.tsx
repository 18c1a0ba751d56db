import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceAlt' },
  hazard: { foreground: 'onHazard', background: 'hazard' },
  success: { foreground: 'surface', background: 'success' },
  destructive: { foreground: 'surface', background: 'danger' },
  text: { foreground: 'primary', background: null },
  destructiveText: { foreground: 'danger', background: null },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>;

const HEIGHTS = {
  compact: sizes.touchTarget,
  regular: sizes.button,
  riding: sizes.ridingTouchTarget,
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where it alone is ambiguous. */
  accessibleLabel?: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibleLabel = label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const contentColor = isDisabled ? 'textMuted' : foreground;
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size] },
        background && {
          backgroundColor: colors[isDisabled ? 'surfaceAlt' : background],
        },
        isDisabled && background && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[contentColor]} />
      ) : (
        icon && (
          <Decoration>
            <Icon name={icon} size={22} color={contentColor} />
          </Decoration>
        )
      )}
      <AppText
        variant={size === 'riding' ? 'heading' : 'bodyStrong'}
        color={contentColor}
        align='center'
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
