import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BellIllustration } from '@/components/bell/BellIllustration';
import { BellSignals } from '@/components/bell/BellSignals';
import { BluetoothBanner } from '@/components/bell/BluetoothBanner';
import { LowBatteryBanner } from '@/components/bell/LowBatteryBanner';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Decoration } from '@/components/ui/Decoration';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBellStatus } from '@/hooks/bell/useBellStatus';
import { usePairedBell } from '@/hooks/bell/usePairedBell';
import type { BellDevice } from '@/store/bell/bellSlice';
import { spacing, tones } from '@/theme';
import { formatShortDate } from '@/utils/format';

const BRIGHTNESS_LEVELS = [1, 2, 3, 4, 5];
const VOLUME_LEVELS = [0, 1, 2, 3];

export function PairedBell({ device }: { device: BellDevice }) {
  const { t } = useTranslation();
  const status = useBellStatus();
  const bell = usePairedBell();
  return (
    <>
      <Card style={styles.row}>
        <Decoration>
          <BellIllustration
            size={84}
            pattern={bell.isConnected ? 'turn' : 'off'}
          />
        </Decoration>
        <View style={styles.fill}>
          <AppText variant='heading'>{device.name}</AppText>
          <AppText variant='label' color={tones[status.tone].foreground}>
            {status.description}
          </AppText>
          <AppText variant='caption' color='textMuted'>
            {bell.isConnected
              ? t('bell.firmware', { version: device.firmware })
              : t('bell.searching', {
                  date: formatShortDate(device.lastSeenMs),
                })}
          </AppText>
        </View>
      </Card>
      <BluetoothBanner />
      <LowBatteryBanner />

      <Card layout='rows'>
        <ChoiceRow
          label={t('bell.brightness')}
          options={BRIGHTNESS_LEVELS.map((value) => ({
            value,
            label: String(value),
          }))}
          value={device.brightness}
          onChange={bell.changeBrightness}
        />
        <ChoiceRow
          label={t('bell.volume')}
          options={VOLUME_LEVELS.map((value) => ({
            value,
            label: value === 0 ? t('bell.silent') : String(value),
          }))}
          value={device.volume}
          onChange={bell.changeVolume}
        />
        <View style={styles.tests}>
          <Button
            variant='secondary'
            size='compact'
            icon='lightbulb-on-outline'
            label={t('bell.testLight')}
            isDisabled={!bell.isConnected}
            onPress={bell.testLight}
            style={styles.test}
          />
          <Button
            variant='secondary'
            size='compact'
            icon='volume-high'
            label={t('bell.testSound')}
            isDisabled={!bell.isConnected}
            onPress={bell.testSound}
            style={styles.test}
          />
        </View>
      </Card>

      <SectionTitle title={t('bell.signals.title')} />
      <BellSignals />

      <Button
        variant='destructiveText'
        label={t('bell.forget.action')}
        onPress={() => bell.setIsConfirmingForget(true)}
      />
      {bell.isConfirmingForget && (
        <ConfirmDialog
          title={t('bell.forget.title')}
          message={t('bell.forget.message')}
          confirmLabel={t('bell.forget.confirm')}
          onConfirm={bell.forget}
          onCancel={() => bell.setIsConfirmingForget(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1, gap: 2 },
  tests: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  test: { flexGrow: 1 },
});
