import type {
  DocumentService,
  FileStore,
  PickedDocument,
} from '@/services/files';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 1e10;

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  resolvePath(path: string): string {
    return `/documents/${path}`;
  }
}

export class FakeDocuments implements DocumentService {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  nextDocument: PickedDocument | null = null;

  async pickDocument(): Promise<PickedDocument | null> {
    return this.nextDocument;
  }

  async shareGpx(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ fileName, text });
  }
}
