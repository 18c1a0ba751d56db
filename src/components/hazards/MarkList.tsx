import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Position } from '@/api/types';
import type { HazardMark } from '@/store/marks/marksSlice';
import { spacing } from '@/theme';

import { MarkCard } from './MarkCard';
import { OutboxNotice } from './OutboxNotice';

interface MarkListProps {
  marks: HazardMark[];
  routePositions?: Position[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function MarkList({
  marks,
  routePositions,
  header,
  emptyState,
}: MarkListProps) {
  return (
    <FlatList
      data={marks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MarkCard mark={item} routePositions={routePositions} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={marks.length > 0 ? OutboxNotice : null}
      ListEmptyComponent={emptyState}
      // Each card holds a native map, so few are mounted at once. Clipping would blur a focused note.
      initialNumToRender={3}
      windowSize={3}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
