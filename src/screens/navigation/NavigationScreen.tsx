import { Screen } from '@/components/ui/Screen';

export function NavigationScreen() {
  return <Screen />;
}
