import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { SavedRoute } from '@/offline/savedRoute';
import { useAppSelector } from '@/store/hooks';
import { selectDownloadState } from '@/store/savedRoutes/downloadState';

/** Renders nothing until the route's whole map is stored. */
export function OfflineBadge({ savedRoute }: { savedRoute: SavedRoute }) {
  const { t } = useTranslation();
  const state = useAppSelector((root) => selectDownloadState(root, savedRoute));
  if (state !== 'complete') return null;
  return (
    <View style={styles.row}>
      <Badge
        tone='success'
        icon='check'
        label={t('offline.download.states.complete')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
