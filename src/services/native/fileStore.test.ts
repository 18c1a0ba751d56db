import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// jest-expo backs these classes with the in-memory file system that expo-file-system ships.
const readFile = (path: string) => new File(Paths.document, path).bytes();

afterEach(() => jest.restoreAllMocks());

test('writeFile creates the parent directories in the document directory', async () => {
  await fileStore.writeFile('tiles/light/16/1/2', Uint8Array.of(1, 2));
  expect([...(await readFile('tiles/light/16/1/2'))]).toEqual([1, 2]);
});

test('writeFile replaces a file', async () => {
  await fileStore.writeFile('replaced/1', Uint8Array.of(1, 2));
  await fileStore.writeFile('replaced/1', Uint8Array.of(3));
  expect([...(await readFile('replaced/1'))]).toEqual([3]);
});

test('a write that fails midway leaves no partial file', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    write.call(this, Uint8Array.of(1));
    throw new Error('ENOSPC');
  });
  await expect(
    fileStore.writeFile('partial/1', Uint8Array.of(1, 2)),
  ).rejects.toThrow('ENOSPC');
  expect(new File(Paths.document, 'partial/1').exists).toBe(false);
});

test('deleteFile removes a file', async () => {
  await fileStore.writeFile('deleted/1', Uint8Array.of(1));
  await fileStore.deleteFile('deleted/1');
  expect(new File(Paths.document, 'deleted/1').exists).toBe(false);
});

test('deleteFile accepts a missing file', async () => {
  await expect(fileStore.deleteFile('missing/1')).resolves.toBeUndefined();
});

test('resolvePath follows the container when it moves', () => {
  fileStore.resolvePath('tiles/dark');
  jest
    .spyOn(Paths, 'document', 'get')
    .mockReturnValue(new Directory('file:///New%20Container/Documents/'));
  expect(fileStore.resolvePath('tiles/dark')).toBe(
    '/New Container/Documents/tiles/dark',
  );
});
