import { Screen } from '@/components/ui/Screen';

export function MarkReviewScreen() {
  return <Screen />;
}
