import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role='heading' variant='heading' style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.md } });
