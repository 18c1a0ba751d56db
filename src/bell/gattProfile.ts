const toStandardUuid = (shortId: string): string =>
  `0000${shortId}-0000-1000-8000-00805f9b34fb`;

export const BELL_SERVICE_UUID = '6c1b0001-8f3a-4d52-9e47-c41be11a7e05';

/** Each characteristic as its `[service, characteristic]` UUIDs. */
export const CHARACTERISTICS = {
  command: [BELL_SERVICE_UUID, '6c1b0002-8f3a-4d52-9e47-c41be11a7e05'],
  event: [BELL_SERVICE_UUID, '6c1b0003-8f3a-4d52-9e47-c41be11a7e05'],
  batteryLevel: [toStandardUuid('180f'), toStandardUuid('2a19')],
  firmwareRevision: [toStandardUuid('180a'), toStandardUuid('2a26')],
} as const;
