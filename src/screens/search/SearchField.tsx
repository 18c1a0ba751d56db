import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import {
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useStyles,
  useTheme,
  type Palette,
} from '@/theme';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  text: string;
  isSearching: boolean;
  onChangeText(text: string): void;
  onBack(): void;
}

export function SearchField({
  text,
  isSearching,
  onChangeText,
  onBack,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <IconButton icon='arrow-left' label={t('common.back')} onPress={onBack} />
      <TextInput
        autoFocus
        role='searchbox'
        aria-label={t('planning.search.field')}
        placeholder={t('planning.search.placeholder')}
        value={text}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType='search'
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        style={styles.input}
      />
      {isSearching && (
        <ActivityIndicator
          aria-label={t('planning.search.searching')}
          color={colors.primary}
        />
      )}
      {text !== '' && (
        <IconButton
          icon='close'
          color='textMuted'
          label={t('planning.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button - 2,
      fontSize: 17,
      color: colors.text,
    },
  });
