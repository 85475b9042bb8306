import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { createFileStorage } from './fileStorage';

let storage;

beforeEach(() => {
  storage = createFileStorage('document', randomUUID());
});

function createTemporaryFile(content) {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(content);
  return file.uri;
}

it('lists an imported file', async () => {
  await storage.importFile(createTemporaryFile('jpeg'), 'photo.jpg');

  expect(await storage.listFileNames()).toEqual(['photo.jpg']);
});

it('removes the temporary file on import', async () => {
  const sourceUri = createTemporaryFile('jpeg');

  await storage.importFile(sourceUri, 'photo.jpg');

  expect(new File(sourceUri).exists).toBe(false);
});

it('replaces a file of the same name', async () => {
  await storage.importFile(createTemporaryFile('old'), 'photo.jpg');

  await storage.importFile(createTemporaryFile('new'), 'photo.jpg');

  expect(await storage.readBase64('photo.jpg')).toBe(btoa('new'));
});

it('deletes a file', async () => {
  await storage.importFile(createTemporaryFile('jpeg'), 'photo.jpg');

  await storage.deleteFile('photo.jpg');

  expect(await storage.listFileNames()).toEqual([]);
});

it('lists no files before the directory exists', async () => {
  expect(await storage.listFileNames()).toEqual([]);
});

it.each(['readBytes', 'readBase64'])('%s returns null for a missing file', async (methodName) => {
  expect(await storage[methodName]('missing.jpg')).toBeNull();
});

it('resolves a file name against the current document directory', () => {
  const uri = createFileStorage('document', 'photos').resolveUri('photo.jpg');

  expect(uri).toBe(`${Paths.document.uri}photos/photo.jpg`);
});
