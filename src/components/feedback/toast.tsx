import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Decoration } from '@/components/ui/Decoration';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import {
  radius,
  shadows,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '@/theme';

interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  Toast.show({
    props: content,
    visibilityTime: content.action ? 6000 : 3500,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({
  message,
  icon = 'check-circle',
  action,
  isVisible,
}: ToastContent & { isVisible: boolean }) {
  const styles = useStyles(createStyles);
  function handleAction(): void {
    hideToast();
    action?.onPress();
  }
  return (
    <View role='alert' aria-hidden={!isVisible} style={styles.toast}>
      <Decoration>
        <Icon name={icon} size={22} color='background' />
      </Decoration>
      <AppText variant='label' color='background' style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant='bodyStrong' color='background'>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ props, isVisible }) => (
    <ToastMessage {...props} isVisible={isVisible} />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // Below the header, so that Back and the search bar stay within reach.
  const topOffset = insets.top + sizes.button + spacing.lg;
  return (
    <Toast
      type='message'
      config={toastConfig}
      topOffset={topOffset}
      animationConfig={
        isMotionReduced ? { type: 'timing', duration: 0 } : undefined
      }
    />
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.lg,
      backgroundColor: colors.text,
      ...shadows.floating,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    action: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
    },
  });
