import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { OutboxNotice } from '@/components/hazards/OutboxNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenState } from '@/components/ui/ScreenState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useReports } from '@/hooks/hazards/useReports';
import { useAppSelector } from '@/store/hooks';
import { selectMarksToReview } from '@/store/marks/marksSlice';
import { selectOutboxBlocker } from '@/store/marks/outboxActions';
import { spacing } from '@/theme';

import { ReportDialog } from './ReportDialog';
import { ReportRow } from './ReportRow';
import { ReviewPrompt } from './ReviewPrompt';

export function HazardsScreen() {
  const { t } = useTranslation();
  const { reports, isLoading, hasLoadFailed, loadNextPage, reloadReports } =
    useReports();
  const reviewCount = useAppSelector(
    (state) => selectMarksToReview(state).length,
  );
  const blocker = useAppSelector(selectOutboxBlocker);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedReport = reports.find(({ id }) => id === selectedId);

  const header = (
    <View style={styles.header}>
      {reviewCount > 0 && <ReviewPrompt count={reviewCount} />}
      <OutboxNotice />
      {hasLoadFailed && !blocker && (
        <Banner
          icon='cloud-alert-outline'
          title={t('hazards.reports.loadFailed')}
          message={t('hazards.reports.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: reloadReports }}
        />
      )}
      {reports.length > 0 && (
        <SectionTitle title={t('hazards.reports.title')} />
      )}
    </View>
  );
  const emptyState = isLoading ? (
    <ScreenState icon='spinner' title={t('hazards.reports.loading')} />
  ) : (
    <ScreenState
      icon='bell-ring-outline'
      tone='warning'
      title={t('hazards.reports.emptyTitle')}
      message={t('hazards.reports.emptyMessage')}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<ScreenHeader title={t('common.tabs.hazards')} />}
    >
      <FlatList
        data={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReportRow {...item} onPress={setSelectedId} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={reviewCount > 0 ? null : emptyState}
        windowSize={7}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.content}
      />
      {selectedReport && (
        <ReportDialog
          report={selectedReport}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.sm },
});
