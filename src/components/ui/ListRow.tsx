import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useFontScale';
import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Decoration } from './Decoration';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  /** A short figure at the row's end, or below large text. */
  value?: string;
  /** Content at the row's end that is part of its touch target. */
  detail?: ReactNode;
  /** A separate control at the row's end. */
  control?: ReactNode;
  /** Makes the whole row a switch, which `onPress` toggles. */
  isChecked?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  illustration,
  value,
  detail,
  control,
  isChecked,
  onPress,
  onLongPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const valueText = value && (
    <AppText variant='caption' color='textMuted' isNumeric>
      {value}
    </AppText>
  );
  const contentStyle = [styles.content, isLargeText && styles.largeContent];
  const content = (
    <>
      {icon && (
        <Decoration>
          <IconCircle name={icon} tone={tone} />
        </Decoration>
      )}
      {!isLargeText && illustration}
      <View style={styles.texts}>
        {isLargeText && illustration}
        <AppText
          variant='bodyStrong'
          color={tone === 'danger' ? 'danger' : 'text'}
          softLineLimit={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant='caption'
            color='textMuted'
            softLineLimit={onPress ? 3 : undefined}
          >
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {detail}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'switch'}
          aria-checked={isChecked}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control && (
        <View style={[styles.control, isLargeText && styles.stackedControl]}>
          {control}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A wide control moves below the texts instead of squeezing them.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  content: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  largeContent: { flexBasis: 240, paddingVertical: spacing.md },
  texts: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  stackedControl: { flexDirection: 'column', paddingRight: spacing.xs },
});
