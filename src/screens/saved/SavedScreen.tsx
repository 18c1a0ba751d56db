import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useGpxImport } from '@/hooks/saved/useGpxImport';
import { useAppSelector } from '@/store/hooks';
import { selectFavourites } from '@/store/places/placesSlice';
import { selectSavedRoutes } from '@/store/savedRoutes/savedRoutesSlice';
import { spacing } from '@/theme';

import { FavouriteList } from './FavouriteList';
import { SavedRouteList } from './SavedRouteList';

const SECTIONS = ['favourites', 'routes'] as const;

type Section = (typeof SECTIONS)[number];

export function SavedScreen() {
  const { t } = useTranslation();
  const gpxImport = useGpxImport();
  const hasOnlyRoutes = useAppSelector(
    (state) =>
      selectFavourites(state).length === 0 &&
      selectSavedRoutes(state).length > 0,
  );
  const [section, setSection] = useState<Section>(
    hasOnlyRoutes ? 'routes' : 'favourites',
  );

  function handleImport(): void {
    setSection('routes');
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
            <Button
              variant='text'
              size='compact'
              icon='file-import-outline'
              label={t('gpx.import')}
              isDisabled={gpxImport.status.kind === 'importing'}
              onPress={handleImport}
              style={styles.importButton}
            />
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
          onChange={setSection}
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
  importButton: { maxWidth: '55%', paddingHorizontal: spacing.sm },
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
