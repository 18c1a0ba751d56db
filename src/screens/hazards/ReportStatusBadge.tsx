import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { ReportStatus } from '@/store/marks/reportList';
import type { Tone } from '@/theme';

const STATUS_STYLES: Record<ReportStatus, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'warning', icon: 'clock-outline' },
  sending: { tone: 'primary', icon: 'arrow-up' },
  submitted: { tone: 'success', icon: 'check' },
  expired: { tone: 'neutral', icon: 'history' },
};

export function ReportStatusBadge({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`hazards.reports.status.${status}`)}
      {...STATUS_STYLES[status]}
    />
  );
}
