import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getNeedle } from '@/guidance/display';
import type { GuidanceState } from '@/guidance/types';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { radius, shadows, useStyles, type Palette } from '@/theme';

import { CompassNeedle } from './CompassNeedle';

const DIAL_SIZE = 84;
const LARGE_DIAL_SIZE = 96;

export function CompassDial({ guidance }: { guidance: GuidanceState }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const needle = getNeedle(guidance);
  if (!needle) return null;
  const degrees = needle.bearingDeg;
  return (
    <View
      accessible
      role='img'
      aria-label={t('navigation.compass.label', { degrees })}
      style={[styles.dial, isLargeText && styles.largeDial]}
    >
      <CompassNeedle angleDeg={needle.angleDeg} size={38} color='danger' />
      <AppText variant='label' isNumeric>
        {t('navigation.compass.degrees', { degrees })}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    dial: {
      width: DIAL_SIZE,
      height: DIAL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    largeDial: { width: LARGE_DIAL_SIZE, height: LARGE_DIAL_SIZE },
  });
