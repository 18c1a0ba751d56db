import { useEffect, useState } from 'react';

import type { DiscoveredBell } from '@/bell/bellLink';
import { useServices } from '@/services/ServicesContext';
import { pairBell, requestBluetoothAccess } from '@/store/bell/bellActions';
import { selectBluetoothState } from '@/store/bell/bellSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const SCAN_DURATION_MS = 15_000;

export interface BellPairing {
  status: 'idle' | 'scanning' | 'found' | 'noneFound' | 'unsupported';
  /** Strongest signal first. */
  bells: DiscoveredBell[];
  connectingBellId: string | null;
  hasConnectFailed: boolean;
  startScan(): Promise<void>;
  connect(bell: DiscoveredBell): Promise<void>;
}

export function useBellPairing(): BellPairing {
  const dispatch = useAppDispatch();
  const { bell: link, device } = useServices();
  const bluetooth = useAppSelector(selectBluetoothState);
  const [scanPhase, setScanPhase] = useState<'idle' | 'requested' | 'finished'>(
    'idle',
  );
  const [bells, setBells] = useState<DiscoveredBell[]>([]);
  const [connectingBellId, setConnectingBellId] = useState<string | null>(null);
  const [hasConnectFailed, setHasConnectFailed] = useState(false);
  // A requested scan starts as soon as Bluetooth is on.
  const isScanning = scanPhase === 'requested' && bluetooth === 'on';

  useEffect(() => {
    if (!isScanning) return;
    const stopScan = link.scan((found) =>
      // A listed bell keeps its row, so that the list does not reorder under the rider's finger.
      setBells((known) =>
        known.some(({ id }) => id === found.id)
          ? known
          : [...known, found].sort((first, second) => second.rssi - first.rssi),
      ),
    );
    const timer = setTimeout(() => setScanPhase('finished'), SCAN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [isScanning, link]);

  function getStatus(): BellPairing['status'] {
    if (bluetooth === 'unsupported') return 'unsupported';
    if (bells.length > 0) return 'found';
    if (isScanning) return 'scanning';
    return scanPhase === 'finished' ? 'noneFound' : 'idle';
  }

  return {
    status: getStatus(),
    bells,
    connectingBellId,
    hasConnectFailed,
    async startScan() {
      setBells([]);
      setHasConnectFailed(false);
      setScanPhase('idle');
      await dispatch(requestBluetoothAccess());
      setScanPhase('requested');
    },
    async connect(bell) {
      setScanPhase('finished');
      setConnectingBellId(bell.id);
      const isConnected = await dispatch(pairBell(bell));
      device.playHaptic(isConnected ? 'success' : 'warning');
      setHasConnectFailed(!isConnected);
      setConnectingBellId(null);
    },
  };
}
