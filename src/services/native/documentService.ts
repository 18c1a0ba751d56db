import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '../files';

export const documentService: DocumentService = {
  async pickDocument() {
    // No type filter: file providers report GPX as XML, as binary data or under a type of their own.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
    };
  },
  async shareGpx(fileName, text) {
    // The receiving app may read the file after `shareAsync` resolves, so it stays in the cache.
    const directory = new Directory(Paths.cache, 'shared');
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'application/gpx+xml',
      UTI: 'com.topografix.gpx',
    });
  },
};
