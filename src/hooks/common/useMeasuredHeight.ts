import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, and the `onLayout` handler that measures it. */
export function useMeasuredHeight(
  initialHeight: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [
    height,
    ({ nativeEvent }) =>
      setHeight(Math.round(nativeEvent.layout.height) || height),
  ];
}
