import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { useResumeRide } from '@/hooks/navigation/useResumeRide';
import { shadows, spacing } from '@/theme';

/** Renders nothing unless a ride was interrupted, or is running while Navigation is not shown. */
export function ResumeRideBanner() {
  const { t } = useTranslation();
  const { destination, isInterrupted, openRide, endAndOpenSummary } =
    useResumeRide();
  if (!destination) return null;
  return (
    <Card style={shadows.floating}>
      <View style={styles.row}>
        <Decoration>
          <IconCircle name='bike' />
        </Decoration>
        <View style={styles.fill}>
          <AppText variant='bodyStrong' numberOfLines={2}>
            {t('navigation.resume.title', { name: destination.name })}
          </AppText>
          <AppText variant='caption' color='textMuted'>
            {t(
              `navigation.resume.${isInterrupted ? 'interrupted' : 'running'}`,
            )}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          size='compact'
          icon='navigation'
          label={t(`navigation.resume.${isInterrupted ? 'resume' : 'open'}`)}
          onPress={openRide}
          style={styles.action}
        />
        {isInterrupted && (
          <Button
            size='compact'
            variant='secondary'
            label={t('navigation.endRide')}
            onPress={() => void endAndOpenSummary()}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
