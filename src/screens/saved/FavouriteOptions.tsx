import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/feedback/Dialog';
import { NameDialog } from '@/components/feedback/NameDialog';
import { DeleteFavouriteDialog } from '@/components/places/DeleteFavouriteDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/store/hooks';
import { renameFavourite } from '@/store/places/placeActions';
import { MAX_NAME_LENGTH } from '@/store/places/placeRules';
import type { Place } from '@/store/places/placesSlice';
import { spacing } from '@/theme';

interface FavouriteOptionsProps {
  place: Place;
  index: number;
  count: number;
  onMove(toIndex: number): void;
  onClose(): void;
}

/** Rename, delete, and a way to reorder that needs no dragging. Mount it to show it. */
export function FavouriteOptions({
  place,
  index,
  count,
  onMove,
  onClose,
}: FavouriteOptionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);

  async function saveName(name: string): Promise<string | null> {
    const error = await dispatch(renameFavourite(place.id, name));
    return error && t(`places.errors.${error}`);
  }

  if (action === 'delete')
    return <DeleteFavouriteDialog place={place} onClose={onClose} />;
  if (action === 'rename') {
    return (
      <NameDialog
        title={t('places.renameTitle')}
        label={t('places.nameLabel')}
        initialName={place.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={saveName}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={place.name}
      message={place.address || undefined}
      onClose={onClose}
    >
      <Card layout='rows'>
        <ListRow
          icon='pencil-outline'
          title={t('common.rename')}
          onPress={() => setAction('rename')}
        />
        <ListRow
          icon='trash-can-outline'
          tone='danger'
          title={t('common.delete')}
          onPress={() => setAction('delete')}
        />
      </Card>
      {count > 1 && (
        <>
          <AppText aria-live='polite' variant='label' color='textMuted'>
            {t('places.position', { number: index + 1, count })}
          </AppText>
          <View style={styles.moves}>
            <Button
              variant='secondary'
              icon='arrow-up'
              label={t('places.moveUp')}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
              style={styles.move}
            />
            <Button
              variant='secondary'
              icon='arrow-down'
              label={t('places.moveDown')}
              isDisabled={index === count - 1}
              onPress={() => onMove(index + 1)}
              style={styles.move}
            />
          </View>
        </>
      )}
      <Button variant='secondary' label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  moves: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  move: { flexGrow: 1 },
});
