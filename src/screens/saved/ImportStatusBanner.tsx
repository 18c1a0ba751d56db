import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { GpxImport } from '@/hooks/saved/useGpxImport';
import { useTheme } from '@/theme';

export function ImportStatusBanner({ gpxImport }: { gpxImport: GpxImport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, dismissStatus } = gpxImport;
  if (status.kind === 'idle') return null;
  if (status.kind === 'importing') {
    return (
      <Card aria-live='polite' style={styles.card}>
        <ActivityIndicator color={colors.primary} />
        <AppText variant='label' numberOfLines={2} style={styles.label}>
          {t('gpx.importing', { fileName: status.fileName })}
        </AppText>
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
  card: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
