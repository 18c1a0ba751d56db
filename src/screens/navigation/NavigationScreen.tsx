import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BellBadge } from '@/components/bell/BellBadge';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { hideToast } from '@/components/feedback/toast';
import { useMapCreditClearance } from '@/components/map/MapCredit';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { getRiderPose } from '@/guidance/display';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useMeasuredHeight } from '@/hooks/common/useMeasuredHeight';
import { useFollowCamera } from '@/hooks/navigation/useFollowCamera';
import { useIsMinimalLayout } from '@/hooks/navigation/useIsShortScreen';
import { useNavigationScreen } from '@/hooks/navigation/useNavigationScreen';
import { radius, shadows, sizes, spacing } from '@/theme';

import { CompassDial } from './CompassDial';
import { InstructionBanner } from './InstructionBanner';
import { NavigationMap } from './NavigationMap';
import { RideNotices } from './RideNotices';
import { RidePanel } from './RidePanel';

const INITIAL_PANEL_HEIGHT = 170;

export function NavigationScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const { ride, isRiding, isVoiceOn, isConfirmingEnd, ...actions } =
    useNavigationScreen();
  const pose = ride && getRiderPose(ride.guidance);
  const { mapRef, isFollowing, handlePan, recentreCamera } =
    useFollowCamera(pose);
  const [panelHeight, measurePanel] = useMeasuredHeight(INITIAL_PANEL_HEIGHT);
  const [bannerHeight, measureBanner] = useMeasuredHeight(0);
  const creditClearance = useMapCreditClearance();
  const isMinimal = useIsMinimalLayout();
  // A toast left from planning would cover the first instruction.
  useEffect(() => hideToast(), []);
  if (!ride) return null;

  return (
    <View style={styles.screen}>
      <NavigationMap
        ref={mapRef}
        ride={ride}
        pose={pose}
        isFollowing={isFollowing}
        bannerHeight={bannerHeight}
        panelHeight={panelHeight}
        onPan={handlePan}
      />
      <View
        onLayout={measureBanner}
        style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
      >
        <InstructionBanner guidance={ride.guidance} />
        {isRiding && <RideNotices ride={ride} />}
      </View>
      <View
        style={[styles.controls, { bottom: panelHeight + creditClearance }]}
      >
        <View
          style={[styles.leftControls, isMinimal && styles.leftControlsRow]}
        >
          <IconButton
            variant='floating'
            size={sizes.ridingTouchTarget}
            icon={isVoiceOn ? 'volume-high' : 'volume-off'}
            color={isVoiceOn ? 'text' : 'danger'}
            label={t(isVoiceOn ? 'navigation.mute' : 'navigation.unmute')}
            onPress={actions.toggleVoice}
          />
          <View style={styles.floating}>
            <BellBadge isIconOnly={isMinimal} />
          </View>
        </View>
        {!isFollowing && isLargeText && (
          <IconButton
            variant='floating'
            size={sizes.ridingTouchTarget}
            icon='crosshairs-gps'
            color='primary'
            label={t('navigation.recentre')}
            onPress={recentreCamera}
          />
        )}
        {!isFollowing && !isLargeText && (
          <Button
            size='riding'
            label={t('navigation.recentre')}
            onPress={recentreCamera}
            style={[styles.floating, styles.recentre]}
          />
        )}
        <CompassDial guidance={ride.guidance} />
      </View>
      <RidePanel
        ride={ride}
        onMarkHazard={actions.markHazard}
        onEnd={actions.requestEnd}
        onLayout={measurePanel}
      />
      {isConfirmingEnd && (
        <ConfirmDialog
          title={t('navigation.confirmEnd.title')}
          message={t('navigation.confirmEnd.message')}
          confirmLabel={t('navigation.confirmEnd.confirm')}
          cancelLabel={t('navigation.confirmEnd.cancel')}
          buttonSize='riding'
          onConfirm={actions.confirmEnd}
          onCancel={actions.cancelEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  top: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leftControls: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leftControlsRow: { flexDirection: 'row', alignItems: 'center' },
  floating: { borderRadius: radius.pill, ...shadows.floating },
  recentre: { flexShrink: 1 },
});
