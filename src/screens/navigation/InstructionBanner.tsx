import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { getInstruction, getNeedle } from '@/guidance/display';
import type { GuidanceState } from '@/guidance/types';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useIsMinimalLayout } from '@/hooks/navigation/useIsShortScreen';
import { selectIsOnline } from '@/store/app/appSlice';
import { useAppSelector } from '@/store/hooks';

import {
  BANNER_ICON_SIZE,
  BannerDistance,
  BannerFrame,
  BannerText,
} from './BannerParts';
import { CompassNeedle } from './CompassNeedle';
import { TurnBanner } from './TurnBanner';

const STATUS_STYLES = {
  arrived: { icon: 'flag-checkered', background: 'bannerSuccess' },
  rerouting: { icon: 'directions-fork', background: 'bannerNeutral' },
  waitingForGps: { icon: 'crosshairs-question', background: 'bannerNeutral' },
  wrongWay: { icon: 'arrow-u-down-left-bold', background: 'banner' },
} as const;

export function InstructionBanner({ guidance }: { guidance: GuidanceState }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const formatDistance = useDistanceFormat();
  const isMinimal = useIsMinimalLayout();
  const instruction = getInstruction(guidance, useAppSelector(selectIsOnline));
  const { name } = guidance.destination;

  if (instruction.kind === 'turn')
    return <TurnBanner {...instruction} destinationName={name} />;

  if ('distanceM' in instruction) {
    const { kind, distanceM, isToRoute } = instruction;
    const reason = t(`navigation.compass.reasons.${kind}`);
    const target = isToRoute ? t('navigation.compass.toRoute') : name;
    return (
      <BannerFrame
        label={`${reason}. ${formatDistance(distanceM)}, ${target}`}
        background='banner'
        icon={
          <CompassNeedle
            angleDeg={getNeedle(guidance)?.angleDeg ?? 0}
            size={BANNER_ICON_SIZE}
            color='onBanner'
          />
        }
        headline={<BannerDistance distanceM={distanceM} />}
        footer={
          !isMinimal && <BannerText variant='heading'>{reason}</BannerText>
        }
      >
        {isMinimal ? (
          <BannerText variant='bodyStrong'>{reason}</BannerText>
        ) : (
          <BannerText variant='title' isName>
            {target}
          </BannerText>
        )}
      </BannerFrame>
    );
  }

  const { icon, background } = STATUS_STYLES[instruction.kind];
  const title = t(`navigation.status.${instruction.kind}.title`);
  const message = t(`navigation.status.${instruction.kind}.message`, { name });
  return (
    <BannerFrame
      label={`${title}. ${message}`}
      background={background}
      icon={!isLargeText && <Icon name={icon} size={60} color='onBanner' />}
      headline={<BannerText variant='title'>{title}</BannerText>}
    >
      <BannerText variant='body' isName={instruction.kind === 'arrived'}>
        {message}
      </BannerText>
    </BannerFrame>
  );
}
