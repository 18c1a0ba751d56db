import { ScrollView, StyleSheet, View } from 'react-native';

import type { NamedLocation } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useAppSelector } from '@/store/hooks';
import { selectFavourites } from '@/store/places/placesSlice';
import {
  radius,
  shadows,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '@/theme';

const MAX_SHORTCUT_COUNT = 8;

export function FavouriteShortcuts({
  onSelect,
}: {
  onSelect(destination: NamedLocation): void;
}) {
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const favourites = useAppSelector(selectFavourites);
  if (favourites.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {favourites.slice(0, MAX_SHORTCUT_COUNT).map((place) => (
        <Touchable
          key={place.id}
          onPress={() => onSelect(place)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <Icon name='star' size={18} color='primary' />
            <AppText
              variant='label'
              numberOfLines={1}
              style={isLargeText ? styles.largeName : styles.name}
            >
              {place.name}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
    row: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    target: { justifyContent: 'center', minHeight: sizes.touchTarget },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 38,
      paddingVertical: spacing.xs,
      paddingLeft: spacing.md,
      paddingRight: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    name: { maxWidth: 160 },
    largeName: { maxWidth: 240 },
  });
