import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedLocation, Route } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { spacing } from '@/theme';
import { formatClockTime } from '@/utils/format';

interface TripHeaderProps {
  destination: NamedLocation;
  route: Route | undefined;
  isOriginMapCenter: boolean;
  isExpanded: boolean;
  onToggle(): void;
}

export function TripHeader({
  destination,
  route,
  isOriginMapCenter,
  isExpanded,
  onToggle,
}: TripHeaderProps) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  const arrival =
    route &&
    t('planning.routes.arriveAt', {
      time: formatClockTime(nowMs + route.durationS * 1000),
    });
  const subtitle = [
    isOriginMapCenter ? t('planning.routes.fromMapCentre') : arrival,
    destination.address,
  ];
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText
          role='heading'
          variant='title'
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {destination.name}
        </AppText>
        <AppText
          variant='caption'
          color='textMuted'
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {subtitle.filter(Boolean).join(' · ')}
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
