import { Screen } from '@/components/ui/Screen';

export function RideScreen() {
  return <Screen />;
}
