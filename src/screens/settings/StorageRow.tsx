import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/store/hooks';
import {
  selectSavedRoutes,
  selectStoredBytes,
} from '@/store/savedRoutes/savedRoutesSlice';
import { formatByteCount } from '@/utils/format';

export function StorageRow() {
  const { t } = useTranslation();
  const storedBytes = useAppSelector(selectStoredBytes);
  const routeCount = useAppSelector((state) => selectSavedRoutes(state).length);
  return (
    <ListRow
      icon='database-outline'
      title={t('offline.storage.title')}
      subtitle={t('offline.storage.routeCount', { count: routeCount })}
      detail={
        <AppText color='textMuted' isNumeric>
          {formatByteCount(storedBytes)}
        </AppText>
      }
    />
  );
}
