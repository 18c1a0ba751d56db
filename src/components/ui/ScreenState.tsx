import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useFontScale';
import { spacing, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Decoration } from './Decoration';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface ScreenStateProps extends PropsWithChildren {
  icon: IconName | 'spinner';
  title: string;
  message?: string;
  tone?: Tone;
}

/** A loading, empty or error state. `children` are the buttons that say what to do next. */
export function ScreenState({
  icon,
  title,
  message,
  tone,
  children,
}: ScreenStateProps) {
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  return (
    <View
      aria-live='polite'
      style={[styles.state, isLargeText && styles.largeState]}
    >
      {icon === 'spinner' ? (
        <ActivityIndicator size='large' color={colors.primary} />
      ) : (
        <Decoration>
          <IconCircle name={icon} tone={tone} size={76} />
        </Decoration>
      )}
      <AppText variant='title' align='center' style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText color='textMuted' align='center' style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  largeState: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, gap: spacing.xs, marginTop: spacing.md },
});
