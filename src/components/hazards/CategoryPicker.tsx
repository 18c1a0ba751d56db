import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { HazardCategory } from '@/api/types';
import { Dialog } from '@/components/feedback/Dialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import {
  radius,
  sizes,
  spacing,
  typography,
  useStyles,
  useTheme,
  type Palette,
} from '@/theme';

import { HAZARD_CATEGORIES, HAZARD_ICONS } from './hazardCategories';

interface CategoryPickerProps {
  category: HazardCategory | null;
  onChange(category: HazardCategory | null): void;
}

function NativePicker({
  category,
  onChange,
  ...props
}: CategoryPickerProps & Omit<PickerProps<string>, 'onChange'>) {
  const { t } = useTranslation();
  return (
    <Picker<string>
      accessibilityLabel={t('summary.mark.category')}
      selectedValue={category ?? ''}
      onValueChange={(value) =>
        onChange(HAZARD_CATEGORIES.find((option) => option === value) ?? null)
      }
      {...props}
    >
      <Picker.Item value='' label={t('summary.mark.chooseCategory')} />
      {HAZARD_CATEGORIES.map((option) => (
        <Picker.Item
          key={option}
          value={option}
          label={t(`hazards.categories.${option}`)}
        />
      ))}
    </Picker>
  );
}

function CategoryIcon({ category }: Pick<CategoryPickerProps, 'category'>) {
  return (
    category && (
      <Decoration>
        <Icon name={HAZARD_ICONS[category]} size={22} color='warning' />
      </Decoration>
    )
  );
}

/** On iOS the picker is a tall wheel, so a field opens it in a dialog. */
function WheelField({ category, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const text = category
    ? t(`hazards.categories.${category}`)
    : t('summary.mark.chooseCategory');
  return (
    <>
      <Touchable
        aria-label={t('summary.mark.category')}
        aria-valuetext={text}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <CategoryIcon category={category} />
        <AppText
          variant={category ? 'bodyStrong' : 'body'}
          color={category ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name='chevron-down' color='textMuted' />
      </Touchable>
      {isOpen && (
        <Dialog
          title={t('summary.marksTitle')}
          onClose={() => setIsOpen(false)}
        >
          <NativePicker
            category={category}
            onChange={onChange}
            itemStyle={styles.wheelItem}
          />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

function DropdownField({ category, onChange }: CategoryPickerProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <CategoryIcon category={category} />
      <NativePicker
        category={category}
        onChange={onChange}
        mode='dropdown'
        dropdownIconColor={colors.textMuted}
        style={[styles.dropdown, category && styles.chosen]}
      />
    </View>
  );
}

export const CategoryPicker =
  Platform.OS === 'ios' ? WheelField : DropdownField;

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.button,
      paddingHorizontal: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceAlt,
    },
    value: { flex: 1 },
    wheelItem: { color: colors.text },
    dropdown: {
      flex: 1,
      minHeight: sizes.button,
      minWidth: 0,
      borderWidth: 0,
      fontSize: typography.body.fontSize,
      color: colors.textMuted,
      backgroundColor: colors.surfaceAlt,
    },
    chosen: {
      color: colors.text,
      fontWeight: typography.bodyStrong.fontWeight,
    },
  });
