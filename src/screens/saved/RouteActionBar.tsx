import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { NameDialog } from '@/components/feedback/NameDialog';
import { showSaveFailure } from '@/components/feedback/saveFailure';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useSavedRouteActions } from '@/hooks/saved/useSavedRouteActions';
import {
  MAX_ROUTE_NAME_LENGTH,
  normalizeRouteName,
  type SavedRoute,
} from '@/offline/savedRoute';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsLocationAllowed } from '@/store/location/locationSlice';
import {
  deleteSavedRoute,
  renameSavedRoute,
} from '@/store/savedRoutes/savedRouteActions';
import { radius, spacing } from '@/theme';

interface RouteActionBarProps {
  savedRoute: SavedRoute;
  layout: 'card' | 'footer';
}

/** Rename, share, delete and ride, with their dialogs. */
export function RouteActionBar({ savedRoute, layout }: RouteActionBarProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  const { rideRoute, shareRoute } = useSavedRouteActions(savedRoute);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const isCard = layout === 'card';
  const iconProps = isCard
    ? ({ color: 'textMuted' } as const)
    : ({ variant: 'outlined', color: 'primary' } as const);

  async function submitName(name: string): Promise<string | null> {
    if (!normalizeRouteName(name)) return t('offline.nameRequired');
    await dispatch(renameSavedRoute(savedRoute.id, name));
    return null;
  }

  async function confirmDelete(): Promise<void> {
    closeDialog();
    try {
      await dispatch(deleteSavedRoute(savedRoute.id));
      showToast({ message: t('offline.deleted') });
    } catch {
      showSaveFailure();
    }
  }

  return (
    <View style={[styles.bar, !isCard && styles.footer]}>
      <IconButton
        {...iconProps}
        icon='pencil-outline'
        label={t('common.rename')}
        onPress={() => setDialog('rename')}
      />
      <IconButton
        {...iconProps}
        icon='export-variant'
        label={t('gpx.share')}
        onPress={shareRoute}
      />
      <IconButton
        {...iconProps}
        icon='trash-can-outline'
        label={t('common.delete')}
        onPress={() => setDialog('delete')}
      />
      <Button
        icon='navigation'
        label={isCard ? t('offline.ride') : t('offline.start')}
        accessibleLabel={
          isCard ? t('offline.rideNamed', { name: savedRoute.name }) : undefined
        }
        size={isCard ? 'compact' : 'regular'}
        isDisabled={!isLocationAllowed}
        onPress={rideRoute}
        style={isCard ? styles.cardButton : styles.footerButton}
      />
      {dialog === 'rename' && (
        <NameDialog
          title={t('offline.renameTitle')}
          label={t('offline.nameLabel')}
          initialName={savedRoute.name}
          maxLength={MAX_ROUTE_NAME_LENGTH}
          onSubmit={submitName}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('offline.deleteTitle', { name: savedRoute.name })}
          message={t('offline.deleteMessage')}
          confirmLabel={t('offline.confirmDelete')}
          onConfirm={confirmDelete}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  footer: { gap: spacing.sm },
  cardButton: { minWidth: 112, marginLeft: 'auto', borderRadius: radius.md },
  footerButton: { flexGrow: 1 },
});
