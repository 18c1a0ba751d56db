import { useEffect, useEffectEvent, useRef } from 'react';

import { selectIsOnline } from '@/store/app/appSlice';
import { useAppSelector } from '@/store/hooks';

/** Calls `onReconnect` each time that the phone goes from offline to online. */
export function useReconnectHandler(onReconnect: () => void): void {
  const isOnline = useAppSelector(selectIsOnline);
  const wasOnlineRef = useRef(isOnline);
  const handleReconnect = useEffectEvent(onReconnect);

  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) handleReconnect();
    wasOnlineRef.current = isOnline;
  }, [isOnline]);
}
