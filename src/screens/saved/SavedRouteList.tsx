import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LocationBanner } from '@/components/location/LocationBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenState } from '@/components/ui/ScreenState';
import type { GpxImport } from '@/hooks/saved/useGpxImport';
import { MAX_SAVED_ROUTE_COUNT, type SavedRoute } from '@/offline/savedRoute';
import { useAppSelector } from '@/store/hooks';
import {
  selectSavedRoutes,
  selectStoredBytes,
} from '@/store/savedRoutes/savedRoutesSlice';
import { spacing } from '@/theme';
import { formatByteCount } from '@/utils/format';

import { ImportStatusBanner } from './ImportStatusBanner';
import { SavedRouteCard } from './SavedRouteCard';

export function SavedRouteList({ gpxImport }: { gpxImport: GpxImport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = useAppSelector(selectSavedRoutes);
  const storedBytes = useAppSelector(selectStoredBytes);
  const listRef = useRef<FlatList<SavedRoute>>(null);
  const importKind = gpxImport.status.kind;

  useEffect(() => {
    if (importKind !== 'idle') listRef.current?.scrollToOffset({ offset: 0 });
  }, [importKind]);

  return (
    <FlatList
      ref={listRef}
      data={routes}
      renderItem={({ item }) => <SavedRouteCard savedRoute={item} />}
      initialNumToRender={5}
      windowSize={5}
      // A card's dialog is a descendant of the list, which would otherwise take the first tap to hide the keyboard.
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <ImportStatusBanner gpxImport={gpxImport} />
          {routes.length > 0 && (
            <>
              <LocationBanner />
              <AppText variant='caption' color='textMuted' isNumeric>
                {t('offline.summary', {
                  count: routes.length,
                  maxCount: MAX_SAVED_ROUTE_COUNT,
                  size: formatByteCount(storedBytes),
                })}
              </AppText>
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <ScreenState
          icon='tray-arrow-down'
          title={t('offline.empty.title')}
          message={t('offline.empty.message')}
        >
          <Button
            icon='magnify'
            label={t('offline.empty.plan')}
            onPress={() => navigation.navigate('Search')}
          />
        </ScreenState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  header: { gap: spacing.md },
});
