import { useTranslation } from 'react-i18next';

import type { Route } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { useShareGpx } from '@/hooks/saved/useShareGpx';

interface ShareGpxButtonProps {
  route: Route;
  name: string;
}

export function ShareGpxButton({ route, name }: ShareGpxButtonProps) {
  const { t } = useTranslation();
  const shareGpx = useShareGpx();
  return (
    <IconButton
      icon='export-variant'
      label={t('gpx.share')}
      onPress={() => shareGpx(name, route)}
    />
  );
}
