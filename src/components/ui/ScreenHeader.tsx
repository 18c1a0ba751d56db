import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** With `onBack` the header is the compact one of a pushed screen; without it, a tab's large title. */
  onBack?(): void;
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.compact]}>
      {onBack && (
        <IconButton
          icon='arrow-left'
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        role='heading'
        variant={onBack ? 'title' : 'display'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget + spacing.xl,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  compact: {
    minHeight: sizes.touchTarget + spacing.lg,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
});
