import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hazard } from '@/api/types';
import { Dialog } from '@/components/feedback/Dialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { spacing } from '@/theme';

import { HAZARD_ICONS } from './hazardCategories';
import { HazardNote } from './HazardNote';
import { formatHazardTime } from './hazardTime';

interface HazardDetailsDialogProps {
  hazard: Hazard;
  onClose(): void;
}

export function HazardDetailsDialog({
  hazard,
  onClose,
}: HazardDetailsDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t(`hazards.categories.${hazard.category}`)}
      onClose={onClose}
    >
      <View style={styles.row}>
        <Decoration>
          <IconCircle
            name={HAZARD_ICONS[hazard.category]}
            tone='warning'
            size={48}
          />
        </Decoration>
        <View style={styles.texts}>
          <AppText variant='bodyStrong'>
            {t('hazards.details.reported')}
          </AppText>
          <AppText variant='caption' color='textMuted'>
            {formatHazardTime(Date.parse(hazard.createdAt))}
          </AppText>
        </View>
      </View>
      {hazard.note ? <HazardNote note={hazard.note} /> : null}
      <Button variant='secondary' label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
