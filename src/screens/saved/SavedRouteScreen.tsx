import { Screen } from '@/components/ui/Screen';

export function SavedRouteScreen() {
  return <Screen />;
}
