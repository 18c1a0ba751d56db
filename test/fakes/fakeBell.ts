import type {
  BellEvent,
  BellLink,
  BluetoothState,
  DiscoveredBell,
} from '@/bell/bellLink';
import { decodeFrame, encodeFrame } from '@/bell/frameCodec';
import type { Frame } from '@/bell/frames';
import { createEmitter } from '@/services/subscription';

export const FAKE_BELL: DiscoveredBell = {
  id: 'bell-1',
  name: 'Chimeway Bell',
  rssi: -52,
};

/** A bell that records the frames that it decodes and emits dings. */
export class FakeBell implements BellLink {
  readonly frames: Frame[] = [];
  readonly frameEvents = createEmitter<Frame>();
  bluetooth: BluetoothState = 'on';
  batteryPct = 82;
  isInRange = true;
  isConnected = false;
  connectAttemptCount = 0;

  private readonly events = createEmitter<BellEvent>();
  private dingSequence = 0;

  subscribe = this.events.subscribe;

  async requestPermission(): Promise<void> {}

  async activate(): Promise<BluetoothState> {
    return this.bluetooth;
  }

  scan(onDiscover: (bell: DiscoveredBell) => void): () => void {
    const timer = setInterval(() => {
      if (this.isReachable()) onDiscover(FAKE_BELL);
    }, 500);
    return () => clearInterval(timer);
  }

  async connect(bellId: string) {
    this.connectAttemptCount += 1;
    if (!this.isReachable()) throw new Error(`Bell ${bellId} is unreachable`);
    this.isConnected = true;
    return { firmware: '1.0.0', batteryPct: this.batteryPct };
  }

  async disconnect(): Promise<void> {
    if (!this.isConnected) return;
    this.isConnected = false;
    this.events.emit({ type: 'disconnected' });
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.isConnected) throw new Error('The bell is not connected');
    const frame = decodeFrame(bytes);
    if (!frame) throw new Error(`Malformed frame: ${bytes.join(' ')}`);
    this.frames.push(frame);
    this.frameEvents.emit(frame);
  }

  ring(): void {
    this.dingSequence += 1;
    this.notify(encodeFrame({ type: 'ding', sequence: this.dingSequence }));
  }

  notify(bytes: Uint8Array): void {
    if (this.isConnected) this.events.emit({ type: 'notification', bytes });
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) void this.disconnect();
  }

  setBluetoothState(state: BluetoothState): void {
    this.bluetooth = state;
    if (state !== 'on') void this.disconnect();
    this.events.emit({ type: 'bluetoothState', state });
  }

  setBattery(batteryPct: number): void {
    this.batteryPct = batteryPct;
    if (this.isConnected) this.events.emit({ type: 'battery', batteryPct });
  }

  getFrames<Type extends Frame['type']>(
    type: Type,
  ): Extract<Frame, { type: Type }>[] {
    return this.frames.filter(
      (frame): frame is Extract<Frame, { type: Type }> => frame.type === type,
    );
  }

  private isReachable(): boolean {
    return this.isInRange && this.bluetooth === 'on';
  }
}
