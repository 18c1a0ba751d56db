import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useOpenRouteOptions } from '@/hooks/common/useOpenRouteOptions';
import { useServices } from '@/services/ServicesContext';
import type { Place } from '@/store/places/placesSlice';
import { sizes, spacing } from '@/theme';

interface FavouriteRowProps {
  place: Place;
  onOpenOptions(placeId: string): void;
}

export const FavouriteRow = memo(function FavouriteRow({
  place,
  onOpenOptions,
}: FavouriteRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { device } = useServices();
  const openRouteOptions = useOpenRouteOptions();
  const drag = useReorderableDrag();
  const { name, address } = place;

  function startDrag(): void {
    device.playHaptic('selection');
    drag();
  }

  return (
    <Card layout='rows' style={styles.card}>
      <ListRow
        icon='star'
        title={name}
        subtitle={address}
        onPress={() => openRouteOptions(place)}
        onLongPress={startDrag}
        control={
          <>
            <IconButton
              icon='dots-horizontal'
              color='textMuted'
              label={t('places.options', { name })}
              onPress={() => onOpenOptions(place.id)}
            />
            {/* Screen readers reorder through the options instead. */}
            <Pressable
              aria-hidden
              testID='drag-handle'
              tabIndex={-1}
              onPressIn={startDrag}
              style={[styles.handle, !isLargeText && styles.inlineHandle]}
            >
              <Icon name='drag' color='textMuted' />
            </Pressable>
          </>
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  inlineHandle: { marginRight: -spacing.md },
});
