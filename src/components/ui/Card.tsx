import { Children, Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useStyles, type Palette } from '@/theme';

interface CardProps extends ViewProps {
  /** `rows` has no padding, and draws a separator between its children. */
  layout?: 'padded' | 'rows';
}

export function Card({
  layout = 'padded',
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      {...props}
      style={[styles.card, layout === 'padded' && styles.padded, style]}
    >
      {layout === 'padded'
        ? children
        : Children.map(Children.toArray(children), (row, index) => (
            <Fragment>
              {index > 0 && <View style={styles.separator} />}
              {row}
            </Fragment>
          ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    padded: { padding: spacing.lg, gap: spacing.md },
    separator: {
      height: 1,
      marginLeft: spacing.lg,
      backgroundColor: colors.border,
    },
  });
