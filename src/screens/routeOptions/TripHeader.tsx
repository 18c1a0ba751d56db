import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedLocation, Route } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { spacing } from '@/theme';
import { formatClockTime } from '@/utils/format';

interface TripHeaderProps {
  destination: NamedLocation;
  route: Route | undefined;
  isOriginMapCenter: boolean;
  /** True while a notice below the header has an action that must stay visible. */
  hasBlockingNotice: boolean;
  isExpanded: boolean;
  onToggle(): void;
}

export function TripHeader({
  destination,
  route,
  isOriginMapCenter,
  hasBlockingNotice,
  isExpanded,
  onToggle,
}: TripHeaderProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const nowMs = useCurrentMinute();
  const arrival =
    route &&
    t('planning.routes.arriveAt', {
      time: formatClockTime(nowMs + route.durationS * 1000),
    });
  const details = [
    isOriginMapCenter ? t('planning.routes.fromMapCentre') : arrival,
    destination.address,
  ].filter(Boolean);
  // Large text shows the full name and address only in the expanded sheet.
  const isAbridged = isLargeText && !isExpanded;
  const isUnlimited = isLargeText && isExpanded;
  const titleLineCount = isAbridged && hasBlockingNotice ? 1 : 2;
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText
          role='heading'
          variant='title'
          numberOfLines={isUnlimited ? undefined : titleLineCount}
        >
          {destination.name}
        </AppText>
        <AppText
          variant='caption'
          color='textMuted'
          numberOfLines={isUnlimited ? undefined : 1}
        >
          {isAbridged ? details[0] : details.join(' · ')}
        </AppText>
      </View>
      {route && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'format-list-bulleted'}
          color='primary'
          label={t(
            isExpanded
              ? 'planning.routes.hideDetails'
              : 'planning.routes.showDetails',
          )}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
