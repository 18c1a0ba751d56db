import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Screen } from '@/components/ui/Screen';
import {
  ONBOARDING_PAGES,
  type OnboardingPageName,
} from '@/hooks/onboarding/useOnboarding';
import { radius, spacing, useStyles, type Palette } from '@/theme';

interface OnboardingPageProps extends PropsWithChildren {
  name: OnboardingPageName;
  actions: ReactNode;
}

export function OnboardingPage({
  name,
  actions,
  children,
}: OnboardingPageProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const progressLabel = t('onboarding.progress', {
    step: ONBOARDING_PAGES.indexOf(name) + 1,
    total: ONBOARDING_PAGES.length,
  });
  const header = (
    <View style={styles.header}>
      <BrandMark size={30} />
      <AppText variant='heading' style={styles.name}>
        {t('common.appName')}
      </AppText>
      <View
        accessible
        role='img'
        aria-label={progressLabel}
        style={styles.dots}
      >
        {ONBOARDING_PAGES.map((page) => (
          <View
            key={page}
            style={[styles.dot, page === name && styles.currentDot]}
          />
        ))}
      </View>
    </View>
  );
  return (
    <Screen header={header} footer={actions}>
      {children}
    </Screen>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    name: { flex: 1 },
    dots: { flexDirection: 'row', gap: spacing.xs },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radius.pill,
      backgroundColor: colors.borderStrong,
    },
    currentDot: { width: 22, backgroundColor: colors.primary },
  });
