import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../files';

// The system may purge the cache directory, but never the document directory.
const getFile = (path: string): File => new File(Paths.document, path);

export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    const file = getFile(path);
    // `write` is not atomic. A temporary file that an app kill leaves behind is purged with the cache.
    const temporaryFile = new File(Paths.cache, path.replaceAll('/', '-'));
    temporaryFile.write(bytes);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  resolvePath: (path) =>
    decodeURIComponent(getFile(path).uri.replace(/^file:\/\//, '')),
};
