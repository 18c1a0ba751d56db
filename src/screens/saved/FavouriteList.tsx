import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type ListRenderItem,
} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenState } from '@/components/ui/ScreenState';
import { useFavouriteOrder } from '@/hooks/places/useFavouriteOrder';
import { useAppSelector } from '@/store/hooks';
import { MAX_FAVOURITE_COUNT } from '@/store/places/placeRules';
import type { Place } from '@/store/places/placesSlice';
import { selectIsSignedIn } from '@/store/session/sessionSlice';
import { spacing } from '@/theme';

import { FavouriteOptions } from './FavouriteOptions';
import { FavouriteRow } from './FavouriteRow';

/** The default is translucent, which mixes the dragged row's text with the row below it. */
const DRAGGED_CELL_STYLE = { opacity: 1 };

function EmptyFavourites() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <ScreenState
        icon='star-outline'
        title={t('places.empty.title')}
        message={t('places.empty.message')}
      >
        <Button
          icon='magnify'
          label={t('places.empty.action')}
          onPress={() => navigation.navigate('Search')}
        />
      </ScreenState>
    </ScrollView>
  );
}

function BackupPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.notice}>
      <Banner
        tone='primary'
        icon='cloud-upload-outline'
        title={t('places.backup.title')}
        message={t('places.backup.message')}
        action={{
          label: t('places.backup.action'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </View>
  );
}

function ListFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <>
      <Button
        variant='text'
        icon='plus'
        label={t('places.addAnother')}
        onPress={() => navigation.navigate('Search')}
      />
      {!isSignedIn && <BackupPrompt />}
    </>
  );
}

/** Merging two phones can exceed the limit, and then nothing is deleted. */
function OverLimitNotice({ excessCount }: { excessCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Banner
        icon='cloud-alert-outline'
        title={t('places.overLimit.title')}
        message={t('places.overLimit.message', { count: excessCount })}
      />
    </View>
  );
}

export function FavouriteList() {
  const { favourites, reorderFavourites } = useFavouriteOrder();

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const renderRow = useCallback<ListRenderItem<Place>>(
    ({ item }) => <FavouriteRow place={item} onOpenOptions={setSelectedId} />,
    [],
  );

  if (favourites.length === 0) return <EmptyFavourites />;

  const selectedIndex = favourites.findIndex(({ id }) => id === selectedId);
  const selectedPlace = favourites[selectedIndex];
  const excessCount = favourites.length - MAX_FAVOURITE_COUNT;
  return (
    <>
      {excessCount > 0 && <OverLimitNotice excessCount={excessCount} />}
      <ReorderableList
        data={favourites}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onReorder={reorderFavourites}
        cellAnimations={DRAGGED_CELL_STYLE}
        ListFooterComponent={<ListFooter />}
        contentContainerStyle={styles.content}
      />
      {selectedPlace && (
        <FavouriteOptions
          place={selectedPlace}
          index={selectedIndex}
          count={favourites.length}
          onMove={(to) => reorderFavourites({ from: selectedIndex, to })}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  empty: { flexGrow: 1 },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
