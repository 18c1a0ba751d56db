import { Screen } from '@/components/ui/Screen';

export function SavedScreen() {
  return <Screen />;
}
