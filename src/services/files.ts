/** App-private files. Every `path` is relative, because iOS moves the app's container on an update. */
export interface FileStore {
  /** Creates missing parent directories. A reader never sees a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when `path` is missing. */
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns the current absolute path, without a URL scheme. */
  resolvePath(path: string): string;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's file picker and share sheet. */
export interface DocumentService {
  /** Resolves to null when the rider cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareGpx(fileName: string, text: string): Promise<void>;
}
