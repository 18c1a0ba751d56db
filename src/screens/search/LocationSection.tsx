import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinate, NamedLocation } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { spacing, type Tone } from '@/theme';
import { measureDistanceM } from '@/utils/geo';

interface LocationSectionProps<Location> {
  title: string;
  action?: ReactNode;
  locations: Location[];
  position: Coordinate | null;
  tone: Tone;
  getIcon(location: Location): IconName;
  onSelect(location: Location): void;
}

export function LocationSection<Location extends NamedLocation>({
  title,
  action,
  locations,
  position,
  tone,
  getIcon,
  onSelect,
}: LocationSectionProps<Location>) {
  const formatDistance = useDistanceFormat();
  if (locations.length === 0) return null;
  return (
    <View>
      <View style={styles.header}>
        <AppText role='heading' variant='label' color='textMuted'>
          {title}
        </AppText>
        {action}
      </View>
      <Card layout='rows'>
        {locations.map((location) => (
          <ListRow
            key={`${location.name} ${location.lat} ${location.lon}`}
            icon={getIcon(location)}
            tone={tone}
            title={location.name}
            subtitle={location.address}
            value={
              position
                ? formatDistance(measureDistanceM(position, location))
                : undefined
            }
            onPress={() => onSelect(location)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: spacing.xxl,
    paddingLeft: spacing.xs,
  },
});
