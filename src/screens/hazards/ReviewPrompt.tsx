import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { spacing } from '@/theme';

export function ReviewPrompt({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.row}>
        <Decoration>
          <IconCircle name='bell-ring-outline' tone='warning' size={48} />
        </Decoration>
        <View style={styles.texts}>
          <AppText variant='heading'>
            {t('hazards.review.count', { count })}
          </AppText>
          <AppText variant='caption' color='textMuted'>
            {t('hazards.review.message')}
          </AppText>
        </View>
      </View>
      <Button
        label={t('hazards.review.title')}
        onPress={() => navigation.navigate('MarkReview')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
