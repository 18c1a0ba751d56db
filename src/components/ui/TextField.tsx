import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
  useStyles,
  useTheme,
  type Palette,
} from '@/theme';

import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown under the field's end, for example a character count. */
  hint?: string;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant='label' color='textMuted'>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
      />
      {error || hint ? (
        <View style={styles.footer}>
          <AppText
            aria-live='polite'
            variant='caption'
            color='danger'
            style={styles.error}
          >
            {error}
          </AppText>
          <AppText variant='caption' color='textMuted' isNumeric>
            {hint}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    input: {
      fontSize: typography.body.fontSize,
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.md,
      borderWidth: 1.5,
      borderColor: colors.borderStrong,
      color: colors.text,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    footer: { flexDirection: 'row', gap: spacing.sm },
    error: { flex: 1 },
  });
