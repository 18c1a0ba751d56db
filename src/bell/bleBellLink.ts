import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleManager,
  State,
  type Characteristic,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';

import { createEmitter } from '@/services/subscription';

import type {
  BellEvent,
  BellInfo,
  BellLink,
  BluetoothState,
  DiscoveredBell,
} from './bellLink';
import {
  hasBluetoothPermission,
  requestBluetoothPermission,
} from './bluetoothPermission';
import { BELL_SERVICE_UUID, CHARACTERISTICS } from './gattProfile';

/** Shorter than the 5 s between reconnect attempts. */
const CONNECT_TIMEOUT_MS = 4500;
const DEFAULT_BELL_NAME = 'Chimeway Bell';

/** `Unknown` and `Resetting` are transient, and another state follows them. */
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const getBytes = (characteristic: Characteristic): Uint8Array =>
  toByteArray(characteristic.value ?? '');

const getBatteryPct = (characteristic: Characteristic): number =>
  Math.min(100, getBytes(characteristic)[0] ?? 0);

export class BleBellLink implements BellLink {
  private readonly events = createEmitter<BellEvent>();
  private manager: BleManager | null = null;
  /** The bell that is connected or being connected. */
  private bellId: string | null = null;
  private subscriptions: Subscription[] = [];

  subscribe = this.events.subscribe;
  requestPermission = requestBluetoothPermission;

  async activate(): Promise<BluetoothState> {
    if (!(await hasBluetoothPermission())) return 'unauthorized';
    return new Promise((resolve) => {
      const subscription = this.getManager().onStateChange((nativeState) => {
        const state = SETTLED_STATES[nativeState];
        if (!state) return;
        subscription.remove();
        resolve(state);
      }, true);
    });
  }

  scan(onDiscover: (bell: DiscoveredBell) => void): () => void {
    const manager = this.getManager();
    // A failed scan finds nothing, which the pairing screen reports after its timeout.
    manager
      .startDeviceScan(
        [BELL_SERVICE_UUID],
        { allowDuplicates: false },
        (_error, device) => {
          if (device)
            onDiscover({
              id: device.id,
              name: device.localName ?? device.name ?? DEFAULT_BELL_NAME,
              rssi: device.rssi ?? -100,
            });
        },
      )
      .catch(() => undefined);
    return () => void manager.stopDeviceScan().catch(() => undefined);
  }

  async connect(bellId: string): Promise<BellInfo> {
    await this.disconnect();
    this.bellId = bellId;
    try {
      const device = await this.getManager().connectToDevice(bellId, {
        timeout: CONNECT_TIMEOUT_MS,
      });
      this.subscriptions.push(
        device.onDisconnected(() => this.handleDisconnect()),
      );
      await device.discoverAllServicesAndCharacteristics();
      // The event characteristic needs encryption, so this read bonds the phone before any frame is sent.
      await device.readCharacteristicForService(...CHARACTERISTICS.event);
      const firmware = await device.readCharacteristicForService(
        ...CHARACTERISTICS.firmwareRevision,
      );
      const battery = await device.readCharacteristicForService(
        ...CHARACTERISTICS.batteryLevel,
      );
      this.monitorNotifications(device);
      return {
        firmware: new TextDecoder().decode(getBytes(firmware)),
        batteryPct: getBatteryPct(battery),
      };
    } catch (error) {
      if (this.bellId === bellId) await this.disconnect();
      throw error;
    }
  }

  async disconnect(): Promise<void> {
    const { bellId } = this;
    if (!bellId) return;
    this.releaseBell();
    // Rejects when the bell has already gone.
    await this.getManager()
      .cancelDeviceConnection(bellId)
      .catch(() => undefined);
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.bellId) throw new Error('write requires a connected bell');
    await this.getManager().writeCharacteristicWithResponseForDevice(
      this.bellId,
      ...CHARACTERISTICS.command,
      fromByteArray(bytes),
    );
  }

  /** Created on first use, because creating it shows the iOS permission prompt. */
  private getManager(): BleManager {
    if (!this.manager) {
      // iOS restores a connection only when both options are given. The store then reconnects as at any start.
      this.manager = new BleManager({
        restoreStateIdentifier: 'chimeway-bell',
        restoreStateFunction: () => undefined,
      });
      this.manager.onStateChange((nativeState) => {
        const state = SETTLED_STATES[nativeState];
        if (state !== 'on' && this.bellId) this.handleDisconnect();
        if (state) this.events.emit({ type: 'bluetoothState', state });
      });
    }
    return this.manager;
  }

  private monitorNotifications(device: Device): void {
    this.subscriptions.push(
      device.monitorCharacteristicForService(
        ...CHARACTERISTICS.event,
        (_error, characteristic) => {
          if (characteristic)
            this.events.emit({
              type: 'notification',
              bytes: getBytes(characteristic),
            });
        },
      ),
      device.monitorCharacteristicForService(
        ...CHARACTERISTICS.batteryLevel,
        (_error, characteristic) => {
          if (characteristic)
            this.events.emit({
              type: 'battery',
              batteryPct: getBatteryPct(characteristic),
            });
        },
      ),
    );
  }

  private handleDisconnect(): void {
    this.releaseBell();
    this.events.emit({ type: 'disconnected' });
  }

  private releaseBell(): void {
    this.bellId = null;
    this.subscriptions
      .splice(0)
      .forEach((subscription) => subscription.remove());
  }
}
