import type BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useMeasuredHeight } from '@/hooks/common/useMeasuredHeight';
import { sizes, spacing } from '@/theme';

export const SHEET_HANDLE_HEIGHT = 22;

const MAX_COLLAPSED_FRACTION = 0.7;

/** Collapsed, the sheet fits the route cards above the actions. Expanded, it stops below the back button. */
export function useRouteSheet() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [summaryHeight, measureSummary] = useMeasuredHeight(262);
  const [footerHeight, measureFooter] = useMeasuredHeight(
    sizes.button + spacing.xl + insets.bottom,
  );

  const collapsedHeight = Math.min(
    SHEET_HANDLE_HEIGHT + summaryHeight + footerHeight,
    Math.round(frame.height * MAX_COLLAPSED_FRACTION),
  );
  const expandedHeight =
    frame.height - insets.top - sizes.touchTarget - spacing.lg;
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );

  return {
    sheetRef,
    snapPoints,
    isExpanded,
    footerHeight,
    mapPadding: { top: insets.top + spacing.xxl, bottom: collapsedHeight },
    measureSummary,
    measureFooter,
    handleSnap: (index: number) => setIsExpanded(index > 0),
    toggleExpansion(): void {
      setIsExpanded(!isExpanded);
      sheetRef.current?.snapToIndex(isExpanded ? 0 : 1);
    },
  };
}
