import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is its own list. */
  isScrollable?: boolean;
  /** True on a tab, where the tab bar already clears the home bar. */
  isTab?: boolean;
}

/** The layout of every screen that is not a full-bleed map. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingBottom: isTab ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <View style={{ paddingTop: insets.top }}>{header}</View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
