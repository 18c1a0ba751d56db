import { useTranslation } from 'react-i18next';

import { ManeuverIcon } from '@/components/route/ManeuverIcon';
import type { StepAhead } from '@/guidance/display';
import { capitalize, describeManeuver, describeStep } from '@/guidance/phrases';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsMinimalLayout } from '@/hooks/navigation/useIsShortScreen';

import {
  BANNER_ICON_SIZE,
  BannerDistance,
  BannerFrame,
  BannerText,
} from './BannerParts';

interface TurnBannerProps {
  next: StepAhead;
  following: StepAhead | null;
  destinationName: string;
}

export function TurnBanner({
  next: { step, distanceM },
  following,
  destinationName,
}: TurnBannerProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const isMinimal = useIsMinimalLayout();
  const wayName =
    step.streetName ||
    (step.wayType === 'cycleway' && t('navigation.cyclePath'));
  const name = step.maneuver === 'arrive' ? destinationName : wayName;
  const instruction = t('guidance.inDistance', {
    distance: formatDistance(distanceM),
    instruction: describeStep(step, step.travelMode),
  });
  const label = following
    ? t('guidance.then', {
        instruction,
        next: describeManeuver(following.step),
      })
    : instruction;
  return (
    <BannerFrame
      label={capitalize(label)}
      background='banner'
      icon={
        <ManeuverIcon step={step} size={BANNER_ICON_SIZE} color='onBanner' />
      }
      headline={<BannerDistance distanceM={distanceM} />}
      footer={
        following &&
        !isMinimal && (
          <>
            <BannerText variant='heading'>{t('navigation.then')}</BannerText>
            <ManeuverIcon step={following.step} size={28} color='onBanner' />
            <BannerText variant='heading'>
              {t('navigation.thenDistance', {
                distance: formatDistance(following.distanceM),
              })}
            </BannerText>
          </>
        )
      }
    >
      <BannerText variant='title' isName>
        {name || capitalize(describeManeuver(step))}
      </BannerText>
    </BannerFrame>
  );
}
