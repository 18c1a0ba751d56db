// The pieces that every form of InstructionBanner is made of.
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useIsShortScreen } from '@/hooks/navigation/useIsShortScreen';
import { useAppSelector } from '@/store/hooks';
import { selectUnits } from '@/store/settings/settingsSlice';
import { radius, shadows, spacing, useTheme, type ColorName } from '@/theme';
import { roundDistance } from '@/utils/format';

export const BANNER_ICON_SIZE = 72;

interface BannerFrameProps extends PropsWithChildren {
  label: string;
  background: ColorName;
  /** Beside `headline` and `children`, or with large text beside `headline` alone. */
  icon: ReactNode;
  headline: ReactNode;
  footer?: ReactNode;
}

export function BannerFrame({
  label,
  background,
  icon,
  headline,
  footer,
  children,
}: BannerFrameProps) {
  const isLargeText = useIsLargeText();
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
        <View style={[styles.row, isLargeText && styles.largeRow]}>
          {icon && <View style={styles.icon}>{icon}</View>}
          <View style={styles.texts}>
            {headline}
            {!isLargeText && children}
          </View>
        </View>
        {isLargeText && children}
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            isLargeText && styles.largeFooter,
            { backgroundColor: colors.bannerDeep },
          ]}
        >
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
    <AppText variant='hero' color='onBanner' isNumeric>
      {value === 0 ? t('navigation.now') : value}
      {value > 0 && (
        <AppText variant='display' color='onBanner'>
          {` ${t(`common.units.${unit}`)}`}
        </AppText>
      )}
    </AppText>
  );
}

interface BannerTextProps extends PropsWithChildren {
  variant: 'title' | 'heading' | 'bodyStrong' | 'body';
  /** A place name has no length limit, so it is truncated. */
  isName?: boolean;
}

export function BannerText({ variant, isName, children }: BannerTextProps) {
  const maxNameLineCount = useIsShortScreen() ? 1 : 2;
  return (
    <AppText
      variant={variant}
      color='onBanner'
      isNumeric={!isName}
      numberOfLines={isName ? maxNameLineCount : undefined}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.xl, ...shadows.floating },
  main: {
    justifyContent: 'center',
    minHeight: 116,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortMain: { minHeight: 96, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  largeRow: { gap: spacing.sm },
  icon: { width: BANNER_ICON_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
  text: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  largeFooter: { paddingLeft: spacing.lg },
});
