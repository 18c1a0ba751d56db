import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedLocation } from '@/api/types';
import { FavouriteButton } from '@/components/places/FavouriteButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { shadows, spacing } from '@/theme';

interface PinCardProps {
  pin: NamedLocation;
  isFindingAddress: boolean;
  onShowRoutes(): void;
  onClose(): void;
}

export function PinCard({
  pin,
  isFindingAddress,
  onShowRoutes,
  onClose,
}: PinCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={shadows.floating}>
      <View style={styles.row}>
        <View aria-live='polite' style={styles.fill}>
          <AppText variant='heading' numberOfLines={2}>
            {pin.name}
          </AppText>
          <AppText
            variant='caption'
            color='textMuted'
            numberOfLines={isLargeText ? 1 : 2}
          >
            {isFindingAddress ? t('planning.pin.loading') : pin.address}
          </AppText>
        </View>
        <IconButton
          icon='close'
          color='textMuted'
          label={t('planning.pin.close')}
          onPress={onClose}
        />
      </View>
      <View style={styles.row}>
        <FavouriteButton location={pin} />
        <Button
          label={t('planning.pin.showRoutes')}
          onPress={onShowRoutes}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
