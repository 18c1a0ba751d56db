import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documentService } from './documentService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('pickDocument resolves to null when the rider cancels', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await documentService.pickDocument()).toBeNull();
});

test('pickDocument measures a file whose provider reports no size', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write(Uint8Array.of(1, 2, 3));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Tour.gpx', uri: copy.uri, lastModified: 0 }],
  });
  const document = await documentService.pickDocument();
  expect(document).toMatchObject({ name: 'Tour.gpx', sizeBytes: 3 });
  expect([...(await document!.readBytes())]).toEqual([1, 2, 3]);
});

test('shareGpx offers the latest text under the given name', async () => {
  await documentService.shareGpx('Tour.gpx', '<gpx>old</gpx>');
  await documentService.shareGpx('Tour.gpx', '<gpx/>');
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/\/Tour\.gpx$/);
  expect(await new File(uri).text()).toBe('<gpx/>');
  expect(options?.mimeType).toBe('application/gpx+xml');
});
