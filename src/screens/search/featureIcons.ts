import type { FeatureType } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';

export const FEATURE_ICONS: Record<FeatureType, IconName> = {
  address: 'home-outline',
  street: 'road-variant',
  neighbourhood: 'home-group',
  town: 'city-variant-outline',
  station: 'train',
  park: 'tree-outline',
  water: 'waves',
  food: 'silverware-fork-knife',
  shop: 'shopping-outline',
  bicycle: 'bike',
  education: 'school-outline',
  health: 'hospital-box-outline',
  lodging: 'bed-outline',
  sport: 'basketball',
  attraction: 'bank-outline',
  place: 'map-marker-outline',
  coordinates: 'crosshairs-gps',
};
