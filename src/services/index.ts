import type { ApiServices } from '@/api/apiServices';
import type { BellLink } from '@/bell/bellLink';
import type { Database } from '@/database/database';
import type { Units } from '@/utils/format';

import type { DocumentService, FileStore } from './files';
import type { LocationService } from './location';
import type { MapComponents } from './map';
import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SpeechService {
  /** Interrupts the current phrase, so that a stale prompt is never queued. */
  speak(text: string): void;
  stop(): void;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DeviceService {
  createUuid(): string;
  /** The road distance units of the phone's region settings. */
  getLocaleUnits(): Units;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
  setKeepAwake(isEnabled: boolean): void;
  openAppSettings(): void;
  openBluetoothSettings(): void;
  restartApp(): void;
}

/** Everything that the app needs from the phone and the server. Only entry points choose implementations. */
export interface Services extends ApiServices {
  bell: BellLink;
  database: Database;
  device: DeviceService;
  documents: DocumentService;
  files: FileStore;
  location: LocationService;
  map: MapComponents;
  network: NetworkMonitor;
  speech: SpeechService;
  tokenStore: TokenStore;
}
