import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';

/** Sits in the top-left corner of a full-bleed map. */
export function FloatingBackButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.corner, { top: insets.top + spacing.sm }]}>
      <IconButton
        variant='floating'
        icon='arrow-left'
        label={t('common.back')}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: spacing.lg },
});
