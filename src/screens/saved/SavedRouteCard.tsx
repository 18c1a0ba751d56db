import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadRow } from '@/components/offline/DownloadRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { getRouteSizeBytes, type SavedRoute } from '@/offline/savedRoute';
import { spacing } from '@/theme';
import { formatByteCount, formatDuration } from '@/utils/format';

import { OfflineBadge } from './OfflineBadge';
import { RouteActionBar } from './RouteActionBar';
import { RouteThumbnail } from './RouteThumbnail';

export const SavedRouteCard = memo(function SavedRouteCard({
  savedRoute,
}: {
  savedRoute: SavedRoute;
}) {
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
        <RouteThumbnail path={savedRoute.thumbnailPath} />
        <View style={styles.texts}>
          <AppText variant='bodyStrong' numberOfLines={2}>
            {savedRoute.name}
          </AppText>
          <AppText variant='caption' color='textMuted' isNumeric>
            {figures.join(' · ')}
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
  texts: { flex: 1, gap: spacing.xs, marginLeft: spacing.md },
});
