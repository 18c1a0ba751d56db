import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Decoration } from '@/components/ui/Decoration';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { spacing } from '@/theme';

interface SignInIntroProps {
  icon: IconName;
  heading: string;
  message: string;
}

export function SignInIntro({ icon, heading, message }: SignInIntroProps) {
  return (
    <View style={styles.intro}>
      <View style={styles.headingRow}>
        <Decoration>
          <IconCircle name={icon} size={48} />
        </Decoration>
        <AppText role='heading' variant='heading' style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <AppText color='textMuted'>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, marginBottom: spacing.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
