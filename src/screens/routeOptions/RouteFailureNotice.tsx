import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import type { RouteFailure } from '@/hooks/routeOptions/useRouteOptions';
import { spacing } from '@/theme';

const FAILURES: Record<RouteFailure, { icon: IconName; canRetry: boolean }> = {
  outside_coverage: { icon: 'earth', canRetry: false },
  no_route: { icon: 'map-marker-question-outline', canRetry: false },
  max_distance_exceeded: { icon: 'map-marker-distance', canRetry: false },
  offline: { icon: 'cloud-off-outline', canRetry: true },
  other: { icon: 'cloud-alert-outline', canRetry: true },
};

export function RouteFailureNotice({
  failure,
  onRetry,
}: {
  failure: RouteFailure;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const { icon, canRetry } = FAILURES[failure];
  return (
    <Card role='alert'>
      <View style={styles.row}>
        <Decoration>
          <IconCircle name={icon} tone='warning' />
        </Decoration>
        <View style={styles.texts}>
          <AppText variant='bodyStrong'>
            {t(`planning.routes.failures.${failure}.title`)}
          </AppText>
          <AppText variant='caption' color='textMuted'>
            {t(`planning.routes.failures.${failure}.message`)}
          </AppText>
        </View>
      </View>
      {canRetry && (
        <Button
          variant={failure === 'offline' ? 'secondary' : 'primary'}
          size='compact'
          icon='refresh'
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
