import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkList } from '@/components/hazards/MarkList';
import { MarkReviewActions } from '@/components/hazards/MarkReviewActions';
import { Screen } from '@/components/ui/Screen';
import { ScreenState } from '@/components/ui/ScreenState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useRideSummary } from '@/hooks/summary/useRideSummary';
import type { RootScreenProps } from '@/navigators/types';
import { spacing } from '@/theme';

import { ArrivalCard } from './ArrivalCard';
import { RideOverview } from './RideOverview';

export function RideSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'RideSummary'>) {
  const { t } = useTranslation();
  const { ride, trackPositions, marks } = useRideSummary(route.params.rideId);
  if (ride === undefined) return <Screen />;

  return (
    <Screen
      isScrollable={false}
      footer={
        <MarkReviewActions
          marks={marks}
          onLeave={() => navigation.popTo('Tabs', { screen: 'Ride' })}
        />
      }
    >
      <MarkList
        marks={marks}
        routePositions={trackPositions}
        header={
          <View style={styles.header}>
            <RideOverview ride={ride} />
            {marks.length > 0 && (
              <SectionTitle title={t('summary.marksTitle')} />
            )}
          </View>
        }
        emptyState={
          ride?.state === 'arrived' ? (
            <ArrivalCard
              destination={ride.destination}
              positions={trackPositions}
            />
          ) : (
            <ScreenState
              icon='bell-check-outline'
              tone='success'
              title={t('summary.noMarksTitle')}
              message={t('summary.noMarksMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
