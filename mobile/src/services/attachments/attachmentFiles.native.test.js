import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { attachmentFiles } from './attachmentFiles.js';

// jest-expo loads expo-file-system's own in-memory implementation of its native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const UNSENT_PATH = ['unsent', 'space1', 'file1'];
const CACHED_PATH = ['cache', 'space1', 'message1', 'file1'];
const TRANSFER = {
  url: 'https://functions.test/endpoint',
  headers: { Authorization: 'Bearer token' },
  onProgress() {},
};

const readText = async (path) => new File(await attachmentFiles.getFileUri(path)).text();

beforeEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([['unsent'], ['cache']].map(attachmentFiles.removePath));
  const pickedFile = new File(Paths.cache, 'picked.txt');
  pickedFile.write('content');
  await attachmentFiles.importFile(pickedFile.uri, UNSENT_PATH);
});

test("moves a picked file out of the system's cache directory", async () => {
  expect(await attachmentFiles.getFileUri(UNSENT_PATH)).toContain(Paths.document.uri);
  expect(await readText(UNSENT_PATH)).toBe('content');
  expect(new File(Paths.cache, 'picked.txt').exists).toBe(false);
});

test('replaces the whole content of a file with shorter content', async () => {
  await attachmentFiles.replaceBytes(await attachmentFiles.getFileUri(UNSENT_PATH), new TextEncoder().encode('new'));
  expect(await readText(UNSENT_PATH)).toBe('new');
});

test('copies, lists and removes files and directories', async () => {
  await attachmentFiles.copyFile(UNSENT_PATH, CACHED_PATH);
  await attachmentFiles.copyFile(UNSENT_PATH, CACHED_PATH);
  expect(await attachmentFiles.listDirectory(['cache', 'space1'])).toEqual(['message1']);
  await Promise.all([CACHED_PATH.slice(0, -1), UNSENT_PATH].map(attachmentFiles.removePath));
  expect(await Promise.all([CACHED_PATH, UNSENT_PATH].map(attachmentFiles.getFileUri))).toEqual([null, null]);
  expect(await attachmentFiles.listDirectory(['cache', 'unknownSpace'])).toEqual([]);
});

test('uploads raw bytes, reports progress and resolves for a refused request', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, { onProgress }) => {
    onProgress({ bytesSent: 3, totalBytes: 7 });
    return { status: 403, body: '{}', headers: {} };
  });
  const options = { ...TRANSFER, signal: new AbortController().signal, onProgress: jest.fn() };
  expect(await attachmentFiles.uploadFile(UNSENT_PATH, options)).toMatchObject({ status: 403, body: '{}' });
  expect(options.onProgress).toHaveBeenCalledWith(3);
  expect(upload).toHaveBeenCalledWith(
    TRANSFER.url,
    expect.objectContaining({
      uploadType: UploadType.BINARY_CONTENT,
      headers: TRANSFER.headers,
      signal: options.signal,
    }),
  );
});

test('leaves only the complete file after a download', async () => {
  expect(await attachmentFiles.downloadFile(CACHED_PATH, TRANSFER)).toEqual({ status: 200 });
  expect(await attachmentFiles.listDirectory(CACHED_PATH.slice(0, -1))).toEqual(['file1']);
});

test.each(['response has status 404', 'response has status: 404'])('reads the status from "%s"', async (message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(`Unable to download a file: ${message}`));
  expect(await attachmentFiles.downloadFile(CACHED_PATH, TRANSFER)).toEqual({ status: 404 });
});

test('exposes no file after an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('cont');
    throw new Error('Connection reset');
  });
  await expect(attachmentFiles.downloadFile(CACHED_PATH, TRANSFER)).rejects.toThrow('Connection reset');
  expect(await attachmentFiles.getFileUri(CACHED_PATH)).toBeNull();
});

test('shares a copy that has the name of the attachment', async () => {
  await attachmentFiles.shareFile(UNSENT_PATH, { name: '予定 50% #1.txt', mime: 'text/plain' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([new File(uri).name, await new File(uri).text()]).toEqual(['予定 50% #1.txt', 'content']);
  expect(options).toEqual({ mimeType: 'text/plain' });
});

test('saves beside an existing file of the same name', async () => {
  const directory = new Directory(Paths.document, 'picked');
  directory.create();
  new File(directory, 'plan.txt').write('existing');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  expect(await attachmentFiles.saveFile(UNSENT_PATH, { name: 'plan.txt', mime: 'text/plain' })).toBe(true);
  const texts = await Promise.all(['plan.txt', 'plan (2).txt'].map((name) => new File(directory, name).text()));
  expect(texts).toEqual(['existing', 'content']);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('saves nothing after %s', async (code) => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
  expect(await attachmentFiles.saveFile(UNSENT_PATH, { name: 'plan.txt', mime: 'text/plain' })).toBe(false);
});
