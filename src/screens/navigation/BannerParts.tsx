// The pieces that every form of InstructionBanner is made of. Their text is large already, so it scales less.
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsShortScreen } from '@/hooks/navigation/useIsShortScreen';
import { useAppSelector } from '@/store/hooks';
import { selectUnits } from '@/store/settings/settingsSlice';
import { radius, shadows, spacing, useTheme, type ColorName } from '@/theme';
import { roundDistance } from '@/utils/format';

export const BANNER_ICON_SIZE = 72;

interface BannerFrameProps extends PropsWithChildren {
  label: string;
  background: ColorName;
  icon: ReactNode;
  footer?: ReactNode;
}

export function BannerFrame({
  label,
  background,
  icon,
  footer,
  children,
}: BannerFrameProps) {
  const { colors } = useTheme();
  const isShort = useIsShortScreen();
  return (
    <View
      accessible
      role='summary'
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.main, isShort && styles.shortMain]}>
        <View style={styles.icon}>{icon}</View>
        <View style={styles.texts}>{children}</View>
      </View>
      {footer && (
        <View style={[styles.footer, { backgroundColor: colors.bannerDeep }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

export function BannerDistance({ distanceM }: { distanceM: number }) {
  const { t } = useTranslation();
  const { value, unit } = roundDistance(distanceM, useAppSelector(selectUnits));
  return (
    <AppText variant='hero' color='onBanner' isNumeric numberOfLines={1}>
      {value === 0 ? t('navigation.now') : value}
      {value > 0 && (
        <AppText variant='display' color='onBanner' maxFontSizeMultiplier={1.1}>
          {` ${t(`common.units.${unit}`)}`}
        </AppText>
      )}
    </AppText>
  );
}

interface BannerTextProps extends PropsWithChildren {
  variant: 'title' | 'heading' | 'body';
}

export function BannerText({ variant, children }: BannerTextProps) {
  const isShort = useIsShortScreen();
  return (
    <AppText
      variant={variant}
      color='onBanner'
      isNumeric
      numberOfLines={isShort && variant === 'title' ? 1 : 2}
      maxFontSizeMultiplier={1.2}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.xl, ...shadows.floating },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 116,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortMain: { minHeight: 96, paddingVertical: spacing.sm },
  icon: { width: BANNER_ICON_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
  text: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
