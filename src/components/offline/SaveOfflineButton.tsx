import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSaveFailure } from '@/components/feedback/saveFailure';
import { showToast } from '@/components/feedback/toast';
import { IconButton } from '@/components/ui/IconButton';
import { useSavedCopy } from '@/hooks/saved/useSavedCopy';
import type { RouteDetails } from '@/offline/savedRoute';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { saveRoute } from '@/store/savedRoutes/savedRouteActions';

import { RouteLimitDialog } from './RouteLimitDialog';

export function SaveOfflineButton(details: RouteDetails) {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const savedCopy = useSavedCopy(details.route);
  const [isLimitShown, setIsLimitShown] = useState(false);

  async function handlePress(): Promise<void> {
    if (savedCopy) {
      showToast({
        message: t('offline.alreadySaved', { name: savedCopy.name }),
      });
      return;
    }
    const name = t('offline.defaultName', {
      destination: details.destination.name,
    });
    try {
      const { outcome } = await dispatch(saveRoute(name, details));
      if (outcome === 'limitReached') {
        setIsLimitShown(true);
        return;
      }
      device.playHaptic('success');
      // Once the ride has started, the toast would cover its first instruction.
      if (navigation.isFocused()) showToast({ message: t('offline.saved') });
    } catch {
      showSaveFailure();
    }
  }

  return (
    <>
      <IconButton
        variant='outlined'
        icon={savedCopy ? 'check-circle' : 'tray-arrow-down'}
        color={savedCopy ? 'success' : 'primary'}
        label={savedCopy ? t('offline.savedOffline') : t('offline.save')}
        onPress={handlePress}
      />
      {isLimitShown && (
        <RouteLimitDialog onClose={() => setIsLimitShown(false)} />
      )}
    </>
  );
}
