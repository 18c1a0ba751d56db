import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { showSaveFailure } from '@/components/feedback/saveFailure';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
  getDownloadFraction,
  getRouteSizeBytes,
  type SavedRoute,
} from '@/offline/savedRoute';
import type { AppThunk } from '@/store/effects';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDownloadState } from '@/store/savedRoutes/downloadState';
import {
  cancelDownload,
  resumeDownload,
} from '@/store/savedRoutes/savedRouteActions';
import { spacing } from '@/theme';
import { formatByteCount } from '@/utils/format';

const NOTICES = {
  waitingForNetwork: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    action: 'cancel',
  },
  interrupted: {
    icon: 'cloud-alert-outline',
    tone: 'warning',
    action: 'retry',
  },
  diskFull: { icon: 'alert-circle-outline', tone: 'danger', action: 'retry' },
  cancelled: { icon: 'progress-download', tone: 'warning', action: 'resume' },
  partlyCovered: { icon: 'map-outline', tone: 'neutral', action: 'recheck' },
  uncovered: { icon: 'map-outline', tone: 'neutral', action: 'recheck' },
} as const;

/** A saved route's download progress, or why its map has gaps. Renders nothing for a complete map. */
export function DownloadRow({ savedRoute }: { savedRoute: SavedRoute }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const state = useAppSelector((root) => selectDownloadState(root, savedRoute));
  if (state === 'complete') return null;

  function changeDownload(
    change: (routeId: string) => AppThunk<Promise<void>>,
  ): void {
    dispatch(change(savedRoute.id)).catch(showSaveFailure);
  }

  if (state !== 'downloading') {
    const { icon, tone, action } = NOTICES[state];
    const isCancel = action === 'cancel';
    return (
      <Banner
        icon={icon}
        tone={tone}
        title={t(`offline.download.states.${state}`)}
        message={t(`offline.download.hints.${state}`)}
        action={{
          label: isCancel
            ? t('common.cancel')
            : t(`offline.download.${action}`),
          onPress: () =>
            changeDownload(isCancel ? cancelDownload : resumeDownload),
        }}
      />
    );
  }

  const fraction = getDownloadFraction(savedRoute);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText variant='label'>
            {t('offline.download.states.downloading')}
          </AppText>
          <AppText variant='caption' color='textMuted' isNumeric>
            {t('offline.download.progress', {
              percent: Math.floor(fraction * 100),
              size: formatByteCount(getRouteSizeBytes(savedRoute)),
            })}
          </AppText>
        </View>
        <ProgressBar
          label={t('offline.download.progressLabel')}
          fraction={fraction}
        />
      </View>
      <IconButton
        icon='close-circle-outline'
        color='textMuted'
        label={t('offline.download.cancel')}
        onPress={() => changeDownload(cancelDownload)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progress: { flex: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
