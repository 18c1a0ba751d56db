import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import { BellIllustration } from './BellIllustration';

const SIGNALS = [
  { name: 'turn', pattern: 'turn', color: 'bellLight' },
  { name: 'bearing', pattern: 'bearing', color: 'bellDomeLight' },
  { name: 'hazard', pattern: 'all', color: 'hazard' },
  { name: 'reroute', pattern: 'all', color: 'bellLightReroute' },
] as const;

/** The legend of the bell's lights and chimes. */
export function BellSignals() {
  const { t } = useTranslation();
  return (
    <Card layout='rows'>
      {SIGNALS.map(({ name, pattern, color }) => (
        <ListRow
          key={name}
          illustration={
            <BellIllustration size={64} pattern={pattern} color={color} />
          }
          title={t(`bell.signals.${name}.title`)}
          subtitle={t(`bell.signals.${name}.message`)}
        />
      ))}
    </Card>
  );
}
