import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BluetoothBanner } from '@/components/bell/BluetoothBanner';
import { Banner } from '@/components/feedback/Banner';
import { HAZARD_ICONS } from '@/components/hazards/hazardCategories';
import { TRAVEL_MODE_ICONS } from '@/components/route/ManeuverIcon';
import { AppText } from '@/components/ui/AppText';
import { Decoration } from '@/components/ui/Decoration';
import { Icon, type IconName } from '@/components/ui/Icon';
import { findHazardNotice, findTravelModeNotice } from '@/guidance/display';
import type { GuidanceState } from '@/guidance/types';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useIsShortScreen } from '@/hooks/navigation/useIsShortScreen';
import { useServices } from '@/services/ServicesContext';
import { selectBluetoothState } from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';
import type { Ride } from '@/store/ride/rideSlice';
import { radius, shadows, spacing, useTheme } from '@/theme';
import { preventLineBreaks } from '@/utils/format';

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
      <Decoration>
        <Icon name={icon} size={28} color={color} />
      </Decoration>
      <AppText
        variant='heading'
        color={color}
        isNumeric
        style={styles.pillText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The most urgent thing on the road ahead. */
function useRoadNotice(guidance: GuidanceState): RoadPillProps | null {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  if (guidance.isWaitingForGps) return null;

  const hazard = findHazardNotice(guidance);
  if (hazard) {
    const text = t('navigation.notices.hazardAhead', {
      category: t(`navigation.notices.hazards.${hazard.category}`),
      distance: preventLineBreaks(formatDistance(hazard.distanceM)),
    });
    return { icon: HAZARD_ICONS[hazard.category], text, isHazard: true };
  }

  const stretch = findTravelModeNotice(guidance);
  if (!stretch) return null;
  const { travelMode, isAhead, distanceM } = stretch;
  const text = t(
    `navigation.notices.${isAhead ? 'travelModeAhead' : 'travelModeNow'}.${travelMode}`,
    { distance: preventLineBreaks(formatDistance(distanceM)) },
  );
  return { icon: TRAVEL_MODE_ICONS[travelMode], text };
}

/** The most serious fault of the phone or the bell. `isCompact` leaves out its explanation. */
function DeviceNotice({ ride, isCompact }: { ride: Ride; isCompact: boolean }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const isBluetoothOn = useAppSelector(selectBluetoothState) === 'on';
  const { hasLocationFailed, bellLoss, hasSaveFailed, guidance } = ride;
  const layout = { isFloating: true, isRiding: true, isCompact };

  if (hasLocationFailed && guidance.isWaitingForGps) {
    return (
      <Banner
        {...layout}
        tone='danger'
        icon='crosshairs-off'
        title={t('navigation.notices.locationFailed')}
        action={{
          label: t('common.openSettings'),
          icon: 'cog-outline',
          onPress: device.openAppSettings,
        }}
      />
    );
  }
  if (bellLoss && !isBluetoothOn) return <BluetoothBanner {...layout} />;
  if (bellLoss) {
    return (
      <Banner
        {...layout}
        icon='bell-off'
        title={t('navigation.notices.bellLost')}
        message={t(
          `navigation.notices.${bellLoss.isMuted ? 'bellLostMuted' : 'bellLostSpeaking'}`,
        )}
      />
    );
  }
  if (!hasSaveFailed) return null;
  return (
    <Banner
      {...layout}
      icon='database-alert-outline'
      title={t('navigation.notices.saveFailed')}
      message={t('navigation.notices.saveFailedMessage')}
    />
  );
}

export function RideNotices({ ride }: { ride: Ride }) {
  const roadNotice = useRoadNotice(ride.guidance);
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  // Two notices in large text would cover the rider. The device notice returns after the road notice.
  if (isLargeText && roadNotice) return <RoadPill {...roadNotice} />;
  return (
    <>
      {roadNotice && <RoadPill {...roadNotice} />}
      <DeviceNotice
        ride={ride}
        isCompact={isShortScreen && (isLargeText || roadNotice !== null)}
      />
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
    borderRadius: radius.xl,
    ...shadows.floating,
  },
  pillText: { flexShrink: 1 },
});
