import { Screen } from '@/components/ui/Screen';

export function HazardsScreen() {
  return <Screen />;
}
