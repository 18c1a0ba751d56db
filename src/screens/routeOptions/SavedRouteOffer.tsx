import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { findRouteTo } from '@/offline/savedRoute';
import { useAppSelector } from '@/store/hooks';
import { selectSavedRoutes } from '@/store/savedRoutes/savedRoutesSlice';

interface SavedRouteOfferProps {
  origin: Coordinate;
  destination: Coordinate;
}

/** Links to a saved route that ends at `destination`, if there is one. */
export function SavedRouteOffer({ origin, destination }: SavedRouteOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDistance = useDistanceFormat();
  const savedRoutes = useAppSelector(selectSavedRoutes);
  const savedRoute = findRouteTo(savedRoutes, origin, destination);
  if (!savedRoute) return null;
  return (
    <Card layout='rows'>
      <ListRow
        icon='check-circle'
        tone='success'
        title={t('planning.routes.useSavedRoute')}
        subtitle={`${savedRoute.name} · ${formatDistance(savedRoute.distanceM)}`}
        detail={<Icon name='chevron-right' color='textMuted' />}
        onPress={() =>
          navigation.navigate('SavedRoute', { savedRouteId: savedRoute.id })
        }
      />
    </Card>
  );
}
