import type { Unsubscribe } from '@/services/subscription';

export type BluetoothState =
  'undetermined' | 'unauthorized' | 'unsupported' | 'off' | 'on';

export interface DiscoveredBell {
  id: string;
  name: string;
  rssi: number;
}

export interface BellInfo {
  firmware: string;
  batteryPct: number;
}

export type BellEvent =
  | { type: 'bluetoothState'; state: BluetoothState }
  | { type: 'notification'; bytes: Uint8Array }
  | { type: 'battery'; batteryPct: number }
  | { type: 'disconnected' };

/** The radio link to one bell. It carries encoded frames and knows nothing of their content. */
export interface BellLink {
  /** Shows Android's permission prompt. */
  requestPermission(): Promise<void>;
  /** Switches the link on, which shows the iOS permission prompt the first time. */
  activate(): Promise<BluetoothState>;
  scan(onDiscover: (bell: DiscoveredBell) => void): Unsubscribe;
  /** Rejects when the bell drops, or when `disconnect` or another `connect` is called meanwhile. */
  connect(bellId: string): Promise<BellInfo>;
  disconnect(): Promise<void>;
  /** Resolves when the bell has acknowledged `bytes`. Callers make one write at a time. */
  write(bytes: Uint8Array): Promise<void>;
  subscribe(listener: (event: BellEvent) => void): Unsubscribe;
}
