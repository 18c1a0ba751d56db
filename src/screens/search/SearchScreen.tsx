import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenState } from '@/components/ui/ScreenState';
import { useSearchScreen } from '@/hooks/search/useSearchScreen';
import type { RootScreenProps } from '@/navigators/types';
import { spacing } from '@/theme';

import { FEATURE_ICONS } from './featureIcons';
import { LocationSection } from './LocationSection';
import { SearchField } from './SearchField';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const { t } = useTranslation();
  const search = useSearchScreen();
  const { status, position, favourites, recents, results } = search;
  const isEmpty = favourites.length + recents.length + results.length === 0;

  return (
    <Screen
      header={
        <SearchField
          text={search.text}
          isSearching={status === 'searching'}
          onChangeText={search.setText}
          onBack={navigation.goBack}
        />
      }
    >
      {status === 'unavailable' && (
        <Banner
          icon='cloud-off-outline'
          title={t('planning.search.unavailable.title')}
          message={t('planning.search.unavailable.message')}
          action={{ label: t('common.retry'), onPress: search.retrySearch }}
        />
      )}
      <View testID='search-list' style={styles.sections}>
        <LocationSection
          title={t('planning.search.favourites')}
          locations={favourites}
          position={position}
          tone='primary'
          getIcon={() => 'star'}
          onSelect={search.openFavourite}
        />
        <LocationSection
          title={t('planning.search.recent')}
          action={
            <Button
              variant='text'
              size='compact'
              label={t('planning.search.clearRecent')}
              onPress={search.clearRecents}
            />
          }
          locations={recents}
          position={position}
          tone='neutral'
          getIcon={() => 'history'}
          onSelect={search.openResult}
        />
        <LocationSection
          title={t('planning.search.results')}
          locations={results}
          position={position}
          tone='neutral'
          getIcon={({ featureType }) => FEATURE_ICONS[featureType]}
          onSelect={search.openResult}
        />
      </View>
      {isEmpty && status === 'idle' && (
        <ScreenState
          icon='map-search-outline'
          title={t('planning.search.start.title')}
          message={t('planning.search.start.message')}
        />
      )}
      {isEmpty && status === 'done' && (
        <ScreenState
          icon='map-marker-question-outline'
          tone='neutral'
          title={t('planning.search.none.title')}
          message={t('planning.search.none.message', { query: search.query })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.sm } });
