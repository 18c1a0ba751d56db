import type { PropsWithChildren } from 'react';

import { useIsLargeText } from '@/hooks/common/useFontScale';

/** Wraps an icon or illustration that is omitted when large text needs its space. */
export function Decoration({ children }: PropsWithChildren) {
  return useIsLargeText() ? null : children;
}
