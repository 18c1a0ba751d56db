import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/services/ServicesContext';

import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  buttonSize?: 'regular' | 'riding';
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. Mount it to show it. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  buttonSize,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  function handleConfirm(): void {
    device.playHaptic('warning');
    onConfirm();
  }
  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      <Button
        variant='destructive'
        size={buttonSize}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={handleConfirm}
      />
      <Button
        variant='secondary'
        size={buttonSize}
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
}
