import type { DocumentService, FileStore } from '@/services/files';

const openCache = (): Promise<Cache> => caches.open('chimeway-files');

const resolvePath = (path: string): string => `/files/${path}`;

export async function readStoredFile(
  absolutePath: string,
): Promise<ArrayBuffer | undefined> {
  const response = await (await openCache()).match(absolutePath);
  return response?.arrayBuffer();
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export const browserFileStore: FileStore = {
  resolvePath,
  async writeFile(path, bytes) {
    await (
      await openCache()
    ).put(resolvePath(path), new Response(bytes.slice()));
  },
  async deleteFile(path) {
    await (await openCache()).delete(resolvePath(path));
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export const browserDocuments: DocumentService = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),
  async shareGpx(fileName, text) {
    const href = URL.createObjectURL(
      new Blob([text], { type: 'application/gpx+xml' }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },
};
