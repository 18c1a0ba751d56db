import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Decoration } from '@/components/ui/Decoration';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { spacing } from '@/theme';

interface SignInFormProps extends PropsWithChildren {
  icon: IconName;
  heading: string;
  message: string;
}

/** `children` are the field and its button. With large text they precede `message`, so that the field stays above the keyboard. */
export function SignInForm({
  icon,
  heading,
  message,
  children,
}: SignInFormProps) {
  const isLargeText = useIsLargeText();
  const messageText = (
    <AppText color='textMuted' style={styles.message}>
      {message}
    </AppText>
  );
  return (
    <View style={styles.form}>
      <View style={styles.headingRow}>
        <Decoration>
          <IconCircle name={icon} size={48} />
        </Decoration>
        <AppText role='heading' variant='heading' style={styles.heading}>
          {heading}
        </AppText>
      </View>
      {!isLargeText && messageText}
      {children}
      {isLargeText && messageText}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  message: { marginBottom: spacing.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
