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

async function readBellInfo(device: Device): Promise<BellInfo> {
  await device.discoverAllServicesAndCharacteristics();
  // The event characteristic needs encryption, so this read bonds the phone before any frame is sent.
  await device.readCharacteristicForService(...CHARACTERISTICS.event);
  const firmware = await device.readCharacteristicForService(
    ...CHARACTERISTICS.firmwareRevision,
  );
  const battery = await device.readCharacteristicForService(
    ...CHARACTERISTICS.batteryLevel,
  );
  return {
    firmware: new TextDecoder().decode(getBytes(firmware)),
    batteryPct: getBatteryPct(battery),
  };
}

interface Connection {
  bellId: string;
  subscriptions: Subscription[];
}

export class BleBellLink implements BellLink {
  private readonly events = createEmitter<BellEvent>();
  private manager: BleManager | null = null;
  /** Set from the start of `connect` until the bell drops or is disconnected. */
  private connection: Connection | null = null;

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
    const disconnecting = this.disconnect();
    const connection: Connection = { bellId, subscriptions: [] };
    this.connection = connection;
    await disconnecting;
    try {
      return await this.openConnection(connection);
    } catch (error) {
      const isBellInUse =
        this.connection !== connection && this.connection?.bellId === bellId;
      if (this.connection === connection) this.releaseConnection();
      // Also after `disconnect`, whose cancellation can reach Android before the connect request does.
      if (!isBellInUse) await this.cancelConnection(bellId);
      throw error;
    }
  }

  async disconnect(): Promise<void> {
    const { connection } = this;
    if (!connection) return;
    this.releaseConnection();
    await this.cancelConnection(connection.bellId);
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.connection) throw new Error('write requires a connected bell');
    await this.getManager().writeCharacteristicWithResponseForDevice(
      this.connection.bellId,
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
        if (state !== 'on' && this.connection) this.handleDisconnect();
        if (state) this.events.emit({ type: 'bluetoothState', state });
      });
    }
    return this.manager;
  }

  private async openConnection(connection: Connection): Promise<BellInfo> {
    this.assertIsCurrent(connection);
    const device = await this.getManager().connectToDevice(connection.bellId, {
      timeout: CONNECT_TIMEOUT_MS,
    });
    this.assertIsCurrent(connection);
    connection.subscriptions.push(
      device.onDisconnected(() => this.handleDisconnect()),
    );
    const info = await readBellInfo(device);
    this.assertIsCurrent(connection);
    this.monitorCharacteristic(connection, device, 'event', (value) => ({
      type: 'notification',
      bytes: getBytes(value),
    }));
    this.monitorCharacteristic(connection, device, 'batteryLevel', (value) => ({
      type: 'battery',
      batteryPct: getBatteryPct(value),
    }));
    return info;
  }

  private assertIsCurrent(connection: Connection): void {
    if (this.connection !== connection)
      throw new Error(`The connection to bell ${connection.bellId} has ended`);
  }

  private monitorCharacteristic(
    connection: Connection,
    device: Device,
    name: 'event' | 'batteryLevel',
    toEvent: (characteristic: Characteristic) => BellEvent,
  ): void {
    const [serviceUuid, characteristicUuid] = CHARACTERISTICS[name];
    connection.subscriptions.push(
      device.monitorCharacteristicForService(
        serviceUuid,
        characteristicUuid,
        (_error, characteristic) => {
          // Removing a monitor calls it once more, with an error.
          if (this.connection !== connection) return;
          if (characteristic) {
            this.events.emit(toEvent(characteristic));
          } else if (name === 'event') {
            // A failed monitor delivers no more dings, so the bell must reconnect.
            void this.cancelConnection(connection.bellId);
            this.handleDisconnect();
          }
        },
      ),
    );
  }

  private async cancelConnection(bellId: string): Promise<void> {
    // Rejects when the bell has already gone.
    await this.getManager()
      .cancelDeviceConnection(bellId)
      .catch(() => undefined);
  }

  private handleDisconnect(): void {
    this.releaseConnection();
    this.events.emit({ type: 'disconnected' });
  }

  private releaseConnection(): void {
    const subscriptions = this.connection?.subscriptions ?? [];
    this.connection = null;
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
