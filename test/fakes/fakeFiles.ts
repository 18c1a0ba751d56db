import type {
  DocumentService,
  FileStore,
  PickedDocument,
} from '@/services/files';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 1e10;

  get usedBytes(): number {
    return [...this.files.values()].reduce(
      (total, bytes) => total + bytes.length,
      0,
    );
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeBytes) throw new Error('ENOSPC');
    await this.deleteFile(path);
    this.files.set(path, bytes);
    this.freeBytes -= bytes.length;
  }

  async deleteFile(path: string): Promise<void> {
    this.freeBytes += this.files.get(path)?.length ?? 0;
    this.files.delete(path);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  resolvePath(path: string): string {
    return `/documents/${path}`;
  }
}

export function createPickedDocument(
  name: string,
  text: string,
): PickedDocument {
  const bytes = Buffer.from(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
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
