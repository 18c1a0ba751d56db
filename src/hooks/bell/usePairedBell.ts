import { useState } from 'react';

import { forgetBell } from '@/store/bell/bellActions';
import {
  bellFrameRequested,
  bellUpdated,
  selectIsBellConnected,
} from '@/store/bell/bellSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function usePairedBell() {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsBellConnected);
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);
  const testLight = (): void =>
    void dispatch(bellFrameRequested({ type: 'testLight' }));
  const testSound = (): void =>
    void dispatch(bellFrameRequested({ type: 'testSound' }));

  return {
    isConnected,
    isConfirmingForget,
    setIsConfirmingForget,
    testLight,
    testSound,
    changeBrightness(brightness: number): void {
      dispatch(bellUpdated({ brightness }));
      testLight();
    },
    changeVolume(volume: number): void {
      dispatch(bellUpdated({ volume }));
      testSound();
    },
    forget: () => void dispatch(forgetBell()),
  };
}
