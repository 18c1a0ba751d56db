import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { showSaveFailure } from '@/components/feedback/saveFailure';
import { ToastHost } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenState } from '@/components/ui/ScreenState';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigators/RootNavigator';
import type { Services } from '@/services';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import type { AppStore } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider, useTheme } from '@/theme';

function AppContent() {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { device } = useServices();
  const status = useAppSelector((state) => state.app.status);
  const preferenceFailureCount = useAppSelector(
    (state) => state.app.preferenceFailureCount,
  );

  useEffect(() => {
    if (status !== 'starting') SplashScreen.hide();
  }, [status]);

  useEffect(() => {
    if (preferenceFailureCount > 0) showSaveFailure();
  }, [preferenceFailureCount]);

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>{status === 'ready' && <RootNavigator />}</ErrorBoundary>
      {status === 'failed' && (
        <Screen>
          <ScreenState
            icon='database-alert-outline'
            tone='danger'
            title={t('common.startFailure.title')}
            message={t('common.startFailure.message')}
          >
            <Button label={t('common.retry')} onPress={device.restartApp} />
          </ScreenState>
        </Screen>
      )}
      <ToastHost />
    </GestureHandlerRootView>
  );
}

interface AppProps {
  services: Services;
  /** Created and started by the entry point, so that a ride continues with no React tree mounted. */
  store: AppStore;
}

export function App({ services, store }: AppProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <AppContent />
          </ThemeProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
