import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BluetoothBanner } from '@/components/bell/BluetoothBanner';
import { Banner } from '@/components/feedback/Banner';
import { HAZARD_ICONS } from '@/components/hazards/hazardCategories';
import { TRAVEL_MODE_ICONS } from '@/components/route/ManeuverIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { findHazardNotice, findTravelModeNotice } from '@/guidance/display';
import type { GuidanceState } from '@/guidance/types';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsShortScreen } from '@/hooks/navigation/useIsShortScreen';
import { useServices } from '@/services/ServicesContext';
import { selectBluetoothState } from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';
import type { Ride } from '@/store/ride/rideSlice';
import { radius, shadows, spacing, useTheme } from '@/theme';

interface RoadPillProps {
  icon: IconName;
  text: string;
  isHazard?: boolean;
}

function RoadPill({ icon, text, isHazard }: RoadPillProps) {
  const { colors } = useTheme();
  const color = isHazard ? 'onHazard' : 'text';
  const backgroundColor = colors[isHazard ? 'hazard' : 'surface'];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={28} color={color} />
      <AppText
        variant='heading'
        color={color}
        isNumeric
        maxFontSizeMultiplier={1.3}
        style={styles.pillText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The most urgent thing on the road ahead. */
function RoadNotice({ guidance }: { guidance: GuidanceState }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();

  const hazard = findHazardNotice(guidance);
  if (hazard) {
    const text = t('navigation.notices.hazardAhead', {
      category: t(`navigation.notices.hazards.${hazard.category}`),
      distance: formatDistance(hazard.distanceM),
    });
    return (
      <RoadPill isHazard icon={HAZARD_ICONS[hazard.category]} text={text} />
    );
  }

  const stretch = findTravelModeNotice(guidance);
  if (!stretch) return null;
  const { travelMode, isAhead, distanceM } = stretch;
  const text = t(
    `navigation.notices.${isAhead ? 'travelModeAhead' : 'travelModeNow'}.${travelMode}`,
    { distance: formatDistance(distanceM) },
  );
  return <RoadPill icon={TRAVEL_MODE_ICONS[travelMode]} text={text} />;
}

/** The most serious fault of the phone or the bell. `isCompact` leaves out its explanation. */
function DeviceNotice({ ride, isCompact }: { ride: Ride; isCompact: boolean }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const isBluetoothOn = useAppSelector(selectBluetoothState) === 'on';
  const { hasLocationFailed, bellLoss, hasSaveFailed, guidance } = ride;

  if (hasLocationFailed && guidance.isWaitingForGps) {
    return (
      <Banner
        isFloating
        tone='danger'
        icon='crosshairs-off'
        title={t('navigation.notices.locationFailed')}
        action={{
          label: t('common.openSettings'),
          onPress: device.openAppSettings,
        }}
      />
    );
  }
  if (bellLoss && !isBluetoothOn) return <BluetoothBanner isFloating />;
  if (bellLoss) {
    return (
      <Banner
        isFloating
        icon='bell-off'
        title={t('navigation.notices.bellLost')}
        message={
          isCompact
            ? undefined
            : t(
                `navigation.notices.${bellLoss.isMuted ? 'bellLostMuted' : 'bellLostSpeaking'}`,
              )
        }
      />
    );
  }
  if (!hasSaveFailed) return null;
  return (
    <Banner
      isFloating
      icon='database-alert-outline'
      title={t('navigation.notices.saveFailed')}
      message={
        isCompact ? undefined : t('navigation.notices.saveFailedMessage')
      }
    />
  );
}

export function RideNotices({ ride }: { ride: Ride }) {
  const { guidance } = ride;
  const hasRoadNotice =
    !guidance.isWaitingForGps &&
    (findHazardNotice(guidance) ?? findTravelModeNotice(guidance)) !== null;
  const isShortScreen = useIsShortScreen();
  return (
    <>
      {hasRoadNotice && <RoadNotice guidance={guidance} />}
      <DeviceNotice ride={ride} isCompact={isShortScreen && hasRoadNotice} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
  pillText: { flexShrink: 1 },
});
