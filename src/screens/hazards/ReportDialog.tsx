import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Dialog } from '@/components/feedback/Dialog';
import { showSaveFailure } from '@/components/feedback/saveFailure';
import { showToast } from '@/components/feedback/toast';
import { HazardMiniMap } from '@/components/hazards/HazardMiniMap';
import { HazardNote } from '@/components/hazards/HazardNote';
import { formatHazardTime } from '@/components/hazards/hazardTime';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAppDispatch } from '@/store/hooks';
import { discardMark } from '@/store/marks/markActions';
import type { Report } from '@/store/marks/reportList';
import { spacing } from '@/theme';

import { ReportStatusBadge } from './ReportStatusBadge';

interface ReportDialogProps {
  report: Report;
  onClose(): void;
}

export function ReportDialog({ report, onClose }: ReportDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { lat, lon, category, status } = report;

  function deleteReport(): void {
    onClose();
    dispatch(discardMark(report.id)).then((isDeleted) => {
      if (isDeleted) return;
      showToast({
        icon: 'information',
        message: t('hazards.reports.deleteTooLate'),
      });
    }, showSaveFailure);
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        title={t('hazards.reports.deleteTitle')}
        message={t('hazards.reports.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteReport}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t(`hazards.categories.${category}`)}
      message={formatHazardTime(report.timestampMs)}
      onClose={onClose}
    >
      <Card layout='rows'>
        <HazardMiniMap lat={lat} lon={lon} category={category} />
      </Card>
      {report.note ? <HazardNote note={report.note} /> : null}
      <View style={styles.status}>
        <ReportStatusBadge status={status} />
        <AppText variant='caption' color='textMuted'>
          {t(`hazards.reports.explanation.${status}`)}
        </AppText>
      </View>
      {status === 'queued' && (
        <Button
          variant='destructiveText'
          icon='trash-can-outline'
          label={t('hazards.reports.delete')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button variant='secondary' label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', gap: spacing.xs },
});
