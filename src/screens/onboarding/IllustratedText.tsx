import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { radius, spacing, useStyles, type Palette } from '@/theme';

interface IllustratedTextProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** `children` is a drawing centred on the origin. Its middle 300 × 250 units are visible on every phone. */
export function IllustratedText({
  title,
  message,
  children,
}: IllustratedTextProps) {
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const illustration = (
    <View
      aria-hidden
      style={[
        styles.illustration,
        isLargeText ? styles.belowText : styles.aboveText,
      ]}
    >
      <Svg
        width='100%'
        height='100%'
        viewBox='-150 -125 300 250'
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
  return (
    <Animated.View key={title} entering={FadeIn} style={styles.page}>
      {!isLargeText && illustration}
      <AppText role='heading' variant='display'>
        {title}
      </AppText>
      <AppText color='textMuted'>{message}</AppText>
      {isLargeText && illustration}
    </Animated.View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    page: { flexGrow: 1, gap: spacing.sm },
    illustration: {
      flexGrow: 1,
      minHeight: 150,
      overflow: 'hidden',
      borderRadius: radius.xl,
      backgroundColor: colors.primarySoft,
    },
    aboveText: { marginBottom: spacing.lg },
    belowText: { marginTop: spacing.lg },
  });
