import type { HazardCategory } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';

export const HAZARD_CATEGORIES: readonly HazardCategory[] = [
  'pothole',
  'roadworks',
  'pedestrians',
  'debris',
  'other',
];

export const HAZARD_ICONS: Record<HazardCategory, IconName> = {
  pothole: 'road-variant',
  roadworks: 'traffic-cone',
  pedestrians: 'walk',
  debris: 'glass-fragile',
  other: 'exclamation-thick',
};
