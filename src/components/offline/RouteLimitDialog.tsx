import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/feedback/Dialog';
import { Button } from '@/components/ui/Button';
import { MAX_SAVED_ROUTE_COUNT } from '@/offline/savedRoute';

export function RouteLimitDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('offline.limit.title')}
      message={t('offline.limit.message', { count: MAX_SAVED_ROUTE_COUNT })}
      onClose={onClose}
    >
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
