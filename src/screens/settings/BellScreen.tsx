import { Screen } from '@/components/ui/Screen';

export function BellScreen() {
  return <Screen />;
}
