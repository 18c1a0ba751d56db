import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { radius, spacing, useStyles, type Palette } from '@/theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose(): void;
}

/** A modal sheet at the bottom edge, within reach of a thumb. Mount it to show it. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.scrim}>
        <Pressable
          role='button'
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          entering={SlideInDown.duration(200)}
          style={styles.sheet}
        >
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View style={styles.texts}>
              <AppText role='heading' variant='title' softLineLimit={3}>
                {title}
              </AppText>
              {message && <AppText color='textMuted'>{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    backdrop: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: colors.surface,
    },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
    },
    texts: { gap: spacing.xs, marginBottom: spacing.xs },
  });
