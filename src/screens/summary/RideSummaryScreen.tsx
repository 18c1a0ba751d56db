import { Screen } from '@/components/ui/Screen';

export function RideSummaryScreen() {
  return <Screen />;
}
