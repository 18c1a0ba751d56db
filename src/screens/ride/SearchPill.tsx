import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BellBadge } from '@/components/bell/BellBadge';
import { AppText } from '@/components/ui/AppText';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import {
  radius,
  shadows,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '@/theme';

export function SearchPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.pill}>
      <Touchable
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <Decoration>
          <Icon name='magnify' size={26} color='textMuted' />
        </Decoration>
        <AppText color='textMuted' numberOfLines={1} style={styles.placeholder}>
          {t('planning.map.search')}
        </AppText>
      </Touchable>
      <BellBadge onPress={() => navigation.navigate('Bell')} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      paddingRight: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    search: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      paddingVertical: spacing.xs,
    },
    placeholder: { flex: 1, fontSize: 17 },
  });
