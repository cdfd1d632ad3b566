import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with the given text, and erases it on request', async () => {
  await files.shareTextFile({ name: 'export.json', mime: 'application/json', text: '{}' });
  const [[uri, options]] = shareAsync.mock.calls;
  expect(options).toEqual({ mimeType: 'application/json' });
  expect(await files.getFileSize(uri)).toBe(2);
  expect([...(await files.readBytes(uri))]).toEqual([123, 125]);

  files.eraseExports();
  expect(new File(uri).exists).toBe(false);
});

test('deletes a temporary file, and accepts one that no longer exists', () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();
  files.deleteTemporaryFile(file.uri);
  expect(file.exists).toBe(false);
  expect(() => files.deleteTemporaryFile(file.uri)).not.toThrow();
});
