import { Screen } from '@/components/ui/Screen';

export function RouteOptionsScreen() {
  return <Screen />;
}
