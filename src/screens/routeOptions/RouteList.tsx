import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RouteOption } from '@/guidance/routeScore';
import { spacing } from '@/theme';

import { RouteCard } from './RouteCard';

const REQUESTED_ROUTE_COUNT = 3;

interface RouteListProps {
  routes: RouteOption[];
  selectedRoute: RouteOption;
  onSelect(index: number): void;
}

export function RouteList({ routes, selectedRoute, onSelect }: RouteListProps) {
  const { t } = useTranslation();
  return (
    <View
      role='radiogroup'
      aria-label={t('planning.routes.list')}
      style={styles.list}
    >
      {routes.map((route) => (
        <RouteCard
          key={route.index}
          route={route}
          isSelected={route === selectedRoute}
          onPress={() => onSelect(route.index)}
        />
      ))}
      {routes.length < REQUESTED_ROUTE_COUNT && (
        <AppText variant='caption' color='textMuted' align='center'>
          {t('planning.routes.fewRoutes', { count: routes.length })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
