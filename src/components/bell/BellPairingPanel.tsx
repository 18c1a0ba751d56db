import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { ListRow } from '@/components/ui/ListRow';
import type { BellPairing } from '@/hooks/bell/useBellPairing';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { spacing, useTheme } from '@/theme';

import { BellIllustration } from './BellIllustration';
import { BluetoothBanner } from './BluetoothBanner';

const VERY_CLOSE_RSSI = -60;

export function BellPairingPanel({ pairing }: { pairing: BellPairing }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { status, bells, connectingBellId } = pairing;
  return (
    <View style={styles.panel}>
      <View
        aria-live='polite'
        style={[styles.summary, isLargeText && styles.largeSummary]}
      >
        <Decoration>
          <BellIllustration
            size={168}
            pattern={
              status === 'scanning' || status === 'found' ? 'all' : 'off'
            }
          />
        </Decoration>
        <AppText
          role='heading'
          variant='title'
          align='center'
          style={styles.title}
        >
          {t(`bell.pairing.${status}.title`)}
        </AppText>
        <AppText color='textMuted' align='center'>
          {t(`bell.pairing.${status}.message`)}
        </AppText>
      </View>
      <BluetoothBanner />
      {pairing.hasConnectFailed && (
        <Banner
          icon='alert-circle-outline'
          tone='danger'
          title={t('bell.pairing.failed.title')}
          message={t('bell.pairing.failed.message')}
        />
      )}
      {status === 'scanning' && (
        <ActivityIndicator size='large' color={colors.primary} />
      )}
      {bells.length > 0 && (
        <Card layout='rows'>
          {bells.map((bell) => (
            <ListRow
              key={bell.id}
              icon='bell-outline'
              title={bell.name}
              subtitle={t(
                bell.rssi >= VERY_CLOSE_RSSI
                  ? 'bell.pairing.signal.near'
                  : 'bell.pairing.signal.far',
              )}
              control={
                <Button
                  variant='text'
                  size='compact'
                  label={t(
                    connectingBellId === bell.id
                      ? 'bell.pairing.connecting'
                      : 'bell.pairing.connect',
                  )}
                  isDisabled={connectingBellId !== null}
                  onPress={() => pairing.connect(bell)}
                />
              }
            />
          ))}
        </Card>
      )}
    </View>
  );
}

/** Renders nothing while a scan would change nothing. */
export function BellScanButton({
  pairing: { status, connectingBellId, startScan },
}: {
  pairing: BellPairing;
}) {
  const { t } = useTranslation();
  if (status === 'scanning' || status === 'unsupported' || connectingBellId)
    return null;
  return (
    <Button
      variant={status === 'found' ? 'secondary' : 'primary'}
      label={t(
        status === 'idle' ? 'bell.pairing.scan' : 'bell.pairing.scanAgain',
      )}
      onPress={startScan}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  largeSummary: { paddingHorizontal: 0 },
  title: { marginTop: spacing.md },
});
