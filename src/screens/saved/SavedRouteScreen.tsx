import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenState } from '@/components/ui/ScreenState';
import { useRouteDetails } from '@/hooks/saved/useRouteDetails';
import type { RootScreenProps } from '@/navigators/types';
import { useAppSelector } from '@/store/hooks';
import { selectSavedRoute } from '@/store/savedRoutes/savedRoutesSlice';

import { SavedRouteView } from './SavedRouteView';

export function SavedRouteScreen({
  navigation,
  route: { params },
}: RootScreenProps<'SavedRoute'>) {
  const { t } = useTranslation();
  const { savedRouteId } = params;
  const savedRoute = useAppSelector((state) =>
    selectSavedRoute(state, savedRouteId),
  );
  const details = useRouteDetails(savedRouteId);
  const isDeleted = savedRoute === undefined;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return <Screen />;
  if (details && details !== 'loading') {
    return (
      <SavedRouteView
        key={savedRouteId}
        savedRoute={savedRoute}
        details={details}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={savedRoute.name} onBack={navigation.goBack} />
      }
    >
      {details === 'loading' ? (
        <ScreenState icon='spinner' title={t('offline.loading')} />
      ) : (
        <ScreenState
          icon='alert-circle-outline'
          tone='danger'
          title={t('offline.notFound.title')}
          message={t('offline.notFound.message')}
        />
      )}
    </Screen>
  );
}
