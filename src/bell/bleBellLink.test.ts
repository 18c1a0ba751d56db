import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { BleBellLink } from './bleBellLink';
import { BELL_SERVICE_UUID, CHARACTERISTICS } from './gattProfile';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  State: jest.requireActual('react-native-ble-plx/src/TypeDefinition').State,
}));

type Listener = (...values: unknown[]) => void;

const toCharacteristic = (value: string | number[]) => ({
  value: Buffer.from(value).toString('base64'),
});

function createLink(initialState = 'PoweredOn') {
  const stateListeners = new Set<Listener>();
  const listeners = new Map<string, Listener>();
  function registerListener(name: string, listener: Listener) {
    listeners.set(name, listener);
    return { remove: () => listeners.delete(name) };
  }
  const device = {
    onDisconnected: (listener: Listener) =>
      registerListener('disconnected', listener),
    discoverAllServicesAndCharacteristics: jest.fn(),
    readCharacteristicForService: async (_service: string, uuid: string) =>
      toCharacteristic(
        uuid === CHARACTERISTICS.batteryLevel[1] ? [64] : '1.2.0',
      ),
    monitorCharacteristicForService: (
      _service: string,
      uuid: string,
      listener: Listener,
    ) => registerListener(uuid, listener),
  };
  const manager = {
    onStateChange(listener: Listener, emitsCurrentState: boolean) {
      stateListeners.add(listener);
      if (emitsCurrentState) void Promise.resolve(initialState).then(listener);
      return { remove: () => stateListeners.delete(listener) };
    },
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn().mockResolvedValue(device),
    cancelDeviceConnection: jest.fn().mockResolvedValue(device),
    writeCharacteristicWithResponseForDevice: jest.fn(),
  };
  jest
    .mocked(BleManager)
    .mockClear()
    .mockReturnValue(manager as unknown as BleManager);
  const link = new BleBellLink();
  const onEvent = jest.fn();
  link.subscribe(onEvent);
  const emitState = (state: string) =>
    stateListeners.forEach((listener) => listener(state));
  return { link, manager, device, listeners, onEvent, emitState };
}

afterEach(() => jest.restoreAllMocks());

test('creates no manager before it is activated, so iOS does not prompt at start', () => {
  createLink();

  expect(BleManager).not.toHaveBeenCalled();
});

test('activate waits for the state to settle', async () => {
  const { link, emitState } = createLink('Unknown');
  const activation = link.activate();
  await jest.advanceTimersByTimeAsync(0);
  emitState('PoweredOff');

  expect(await activation).toBe('off');
});

test('requests the scan and connect permissions on Android 12', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const request = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation();
  await createLink().link.requestPermission();

  expect(request).toHaveBeenCalledWith([
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
  ]);
});

test('scans for the bell service only', () => {
  const { link, manager } = createLink();
  link.scan(jest.fn());

  expect(manager.startDeviceScan.mock.lastCall[0]).toEqual([BELL_SERVICE_UUID]);
});

test('connect reads the firmware and battery', async () => {
  expect(await createLink().link.connect('bell')).toEqual({
    firmware: '1.2.0',
    batteryPct: 64,
  });
});

test('a failed service discovery releases the connection', async () => {
  const { link, manager, device } = createLink();
  device.discoverAllServicesAndCharacteristics.mockRejectedValue(
    new Error('GATT error'),
  );

  await expect(link.connect('bell')).rejects.toThrow('GATT error');
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('bell');
});

test('writes frames as base64 to the command characteristic', async () => {
  const { link, manager } = createLink();
  await link.connect('bell');
  await link.write(Uint8Array.of(1, 3));

  expect(manager.writeCharacteristicWithResponseForDevice).toHaveBeenCalledWith(
    'bell',
    ...CHARACTERISTICS.command,
    'AQM=',
  );
});

test('forwards a notification as bytes', async () => {
  const { link, listeners, onEvent } = createLink();
  await link.connect('bell');
  listeners.get(CHARACTERISTICS.event[1])?.(
    null,
    toCharacteristic([1, 0x81, 2, 0]),
  );

  expect(onEvent).toHaveBeenCalledWith({
    type: 'notification',
    bytes: Uint8Array.of(1, 0x81, 2, 0),
  });
});

test('a drop is reported and removes the subscriptions', async () => {
  const { link, listeners, onEvent } = createLink();
  await link.connect('bell');
  listeners.get('disconnected')?.();

  expect(onEvent).toHaveBeenCalledWith({ type: 'disconnected' });
  expect(listeners.size).toBe(0);
});

test('switching Bluetooth off is a drop, because iOS sends no disconnect event then', async () => {
  const { link, onEvent, emitState } = createLink();
  await link.connect('bell');
  emitState('PoweredOff');

  expect(onEvent.mock.calls.flat()).toEqual([
    { type: 'disconnected' },
    { type: 'bluetoothState', state: 'off' },
  ]);
});

test('a bell that connects after disconnect is released again', async () => {
  const { link, manager, device, listeners } = createLink();
  manager.connectToDevice.mockImplementation(async () => {
    await link.disconnect();
    manager.cancelDeviceConnection.mockClear();
    return device;
  });

  await expect(link.connect('bell')).rejects.toThrow('has ended');
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('bell');
  expect(listeners.size).toBe(0);
});

test('the failure of a replaced attempt leaves the new connection open', async () => {
  const { link, manager, listeners } = createLink();
  manager.connectToDevice.mockImplementationOnce(async () => {
    await link.connect('bell');
    manager.cancelDeviceConnection.mockClear();
    throw new Error('Operation was cancelled');
  });

  await expect(link.connect('bell')).rejects.toThrow('cancelled');
  expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
  expect(listeners.has(CHARACTERISTICS.event[1])).toBe(true);
});

test('a drop while the bell is being read fails the connect', async () => {
  const { link, device, listeners } = createLink();
  device.discoverAllServicesAndCharacteristics.mockImplementation(() =>
    listeners.get('disconnected')?.(),
  );

  await expect(link.connect('bell')).rejects.toThrow('has ended');
});

test('a failed ding monitor is a drop', async () => {
  const { link, listeners, onEvent } = createLink();
  await link.connect('bell');
  listeners.get(CHARACTERISTICS.event[1])?.(new Error('GATT error'), null);

  expect(onEvent).toHaveBeenCalledWith({ type: 'disconnected' });
});
