import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useOpenOfflineRoutes } from '@/hooks/common/useOpenOfflineRoutes';
import { useAppSelector } from '@/store/hooks';
import {
  selectSavedRoutes,
  selectStoredBytes,
} from '@/store/savedRoutes/savedRoutesSlice';
import { formatByteCount } from '@/utils/format';

export function StorageRow() {
  const { t } = useTranslation();
  const openOfflineRoutes = useOpenOfflineRoutes();
  const storedBytes = useAppSelector(selectStoredBytes);
  const routeCount = useAppSelector((state) => selectSavedRoutes(state).length);
  return (
    <ListRow
      icon='database-outline'
      title={t('offline.storage.title')}
      subtitle={t('offline.storage.routeCount', { count: routeCount })}
      value={formatByteCount(storedBytes)}
      onPress={openOfflineRoutes}
    />
  );
}
