import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadRow } from '@/components/offline/DownloadRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { getRouteSizeBytes, type SavedRoute } from '@/offline/savedRoute';
import { spacing } from '@/theme';
import {
  formatByteCount,
  formatDuration,
  preventLineBreaks,
} from '@/utils/format';

import { OfflineBadge } from './OfflineBadge';
import { RouteActionBar } from './RouteActionBar';
import { RouteThumbnail } from './RouteThumbnail';

export const SavedRouteCard = memo(function SavedRouteCard({
  savedRoute,
}: {
  savedRoute: SavedRoute;
}) {
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const formatDistance = useDistanceFormat();
  const figures = [
    formatDistance(savedRoute.distanceM),
    formatDuration(savedRoute.durationS),
    formatByteCount(getRouteSizeBytes(savedRoute)),
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('SavedRoute', { savedRouteId: savedRoute.id })
        }
        style={styles.summary}
      >
        <Decoration>
          <RouteThumbnail path={savedRoute.thumbnailPath} />
        </Decoration>
        <View
          style={[styles.texts, !isLargeText && styles.textsBesideThumbnail]}
        >
          <AppText variant='bodyStrong' softLineLimit={2}>
            {savedRoute.name}
          </AppText>
          <AppText variant='caption' color='textMuted' isNumeric>
            {figures.map(preventLineBreaks).join(' · ')}
          </AppText>
          <OfflineBadge savedRoute={savedRoute} />
        </View>
        <Icon name='chevron-right' color='borderStrong' />
      </Touchable>
      <DownloadRow savedRoute={savedRoute} />
      <RouteActionBar savedRoute={savedRoute} layout='card' />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs },
  textsBesideThumbnail: { marginLeft: spacing.md },
});
