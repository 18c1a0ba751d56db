import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Size } from '@/components/map/camera';
import type { Tracking } from '@/guidance/types';

import { layOutCallouts, type Callout, type MapFrame } from './calloutLayout';

/** `frame` is null while the camera does not follow the rider. A turn gets its callout after `recordSize`. */
export function useCallouts(frame: MapFrame | null, tracking: Tracking | null) {
  const [sizesByText, setSizesByText] = useState<Record<string, Size>>({});
  const [previous, setPrevious] = useState<Callout[]>([]);
  const callouts =
    frame && tracking
      ? layOutCallouts(frame, tracking, sizesByText, previous)
      : [];
  if (!shallowEqual(callouts, previous)) setPrevious(callouts);

  function recordSize(text: string, size: Size): void {
    setSizesByText((sizes) => ({ ...sizes, [text]: size }));
  }

  return { callouts, recordSize };
}
