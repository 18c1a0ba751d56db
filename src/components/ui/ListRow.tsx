import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of `icon`. */
  picture?: ReactNode;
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
  picture,
  detail,
  control,
  isChecked,
  onPress,
  onLongPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconCircle name={icon} tone={tone} /> : picture}
      <View style={styles.texts}>
        <AppText
          variant='bodyStrong'
          color={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant='caption'
            color='textMuted'
            numberOfLines={onPress ? 3 : undefined}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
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
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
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
  texts: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
});
