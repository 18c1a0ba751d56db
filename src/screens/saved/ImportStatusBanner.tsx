import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { GpxImport } from '@/hooks/saved/useGpxImport';
import { spacing, useTheme } from '@/theme';

export function ImportStatusBanner({ gpxImport }: { gpxImport: GpxImport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, progress, dismissStatus } = gpxImport;
  if (status.kind === 'idle') return null;
  if (status.kind === 'importing') {
    const label = t('gpx.importing', { fileName: status.fileName });
    return (
      <Card>
        <View aria-live='polite' style={styles.row}>
          <ActivityIndicator color={colors.primary} />
          <AppText variant='label' numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
        </View>
        <ProgressBar label={label} fraction={progress} />
      </Card>
    );
  }
  const isFailure = status.kind === 'failed';
  return (
    <Banner
      icon={isFailure ? 'file-alert-outline' : 'information-outline'}
      tone={isFailure ? 'danger' : 'primary'}
      title={status.title}
      message={status.message}
      action={{ label: t('common.close'), onPress: dismissStatus }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
