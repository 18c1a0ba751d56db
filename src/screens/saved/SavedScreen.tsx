import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useGpxImport } from '@/hooks/saved/useGpxImport';
import type { TabParamList } from '@/navigators/types';
import { useAppSelector } from '@/store/hooks';
import { selectFavourites } from '@/store/places/placesSlice';
import { selectSavedRoutes } from '@/store/savedRoutes/savedRoutesSlice';
import { spacing } from '@/theme';

import { FavouriteList } from './FavouriteList';
import { SavedRouteList } from './SavedRouteList';

const SECTIONS = ['favourites', 'routes'] as const;

export function SavedScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Saved'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const gpxImport = useGpxImport();
  const hasOnlyRoutes = useAppSelector(
    (state) =>
      selectFavourites(state).length === 0 &&
      selectSavedRoutes(state).length > 0,
  );
  const [initialSection] = useState<(typeof SECTIONS)[number]>(
    hasOnlyRoutes ? 'routes' : 'favourites',
  );
  const isImporting = gpxImport.status.kind === 'importing';
  const section = route.params?.section ?? initialSection;

  function handleImport(): void {
    navigation.setParams({ section: 'routes' });
    void gpxImport.startImport();
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('common.tabs.saved')}
          action={
            isLargeText ? (
              <IconButton
                icon='file-import-outline'
                color='primary'
                label={t('gpx.import')}
                isDisabled={isImporting}
                onPress={handleImport}
              />
            ) : (
              <Button
                variant='text'
                size='compact'
                icon='file-import-outline'
                label={t('gpx.import')}
                isDisabled={isImporting}
                onPress={handleImport}
                style={styles.importButton}
              />
            )
          }
        />
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          label={t('offline.sections.label')}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`offline.sections.${value}`),
          }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'favourites' ? (
        <FavouriteList />
      ) : (
        <SavedRouteList gpxImport={gpxImport} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  importButton: { paddingHorizontal: spacing.sm },
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
