import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';

import { BellPage } from './BellPage';
import { IllustratedText } from './IllustratedText';
import {
  LocationDrawing,
  LockedPhoneDrawing,
  RouteDrawing,
} from './illustrations';
import { OnboardingPage } from './OnboardingPage';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const {
    page,
    permission,
    setPage,
    requestLocation,
    requestBackgroundLocation,
    finishOnboarding,
  } = useOnboarding();
  const skipButton = (
    <Button
      variant='text'
      label={t('onboarding.notNow')}
      onPress={() => setPage('bell')}
    />
  );

  const deniedBanner = permission !== 'undetermined' && (
    <Banner
      icon='map-marker-off-outline'
      title={t('planning.locationOff.title')}
      message={t(
        permission === 'blocked'
          ? 'onboarding.location.blocked'
          : 'onboarding.location.denied',
      )}
    />
  );

  switch (page) {
    case 'welcome':
      return (
        <OnboardingPage
          name={page}
          actions={
            <Button
              label={t('onboarding.welcome.action')}
              onPress={() => setPage('location')}
            />
          }
        >
          <IllustratedText
            title={t('onboarding.welcome.title')}
            message={t('onboarding.welcome.message')}
          >
            <RouteDrawing />
          </IllustratedText>
        </OnboardingPage>
      );
    case 'location':
      return (
        <OnboardingPage
          name={page}
          actions={
            <>
              <Button
                label={t(
                  permission === 'blocked'
                    ? 'common.openSettings'
                    : 'onboarding.location.action',
                )}
                onPress={requestLocation}
              />
              {skipButton}
            </>
          }
        >
          {isLargeText && deniedBanner}
          <IllustratedText
            title={t('onboarding.location.title')}
            message={t('onboarding.location.message')}
          >
            <LocationDrawing />
          </IllustratedText>
          {!isLargeText && deniedBanner}
        </OnboardingPage>
      );
    case 'background':
      return (
        <OnboardingPage
          name={page}
          actions={
            <>
              <Button
                label={t('onboarding.background.action')}
                onPress={requestBackgroundLocation}
              />
              {skipButton}
            </>
          }
        >
          <IllustratedText
            title={t('onboarding.background.title')}
            message={t('onboarding.background.message')}
          >
            <LockedPhoneDrawing />
          </IllustratedText>
        </OnboardingPage>
      );
    case 'bell':
      return <BellPage onFinish={finishOnboarding} />;
  }
}
