import { getUnusedFileName } from '@porchlight/common/chat';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { UNSENT_AREA } from '../../store/chat/filePaths.js';

/** Both platforms report the status of a refused download only in the message of the error. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;
const CANCELLED_PICK_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** The system can empty the cache directory at any time, so unsent files are kept outside it. */
function getSegments([area, ...names]) {
  return [area === UNSENT_AREA ? Paths.document : Paths.cache, 'attachments', ...names];
}

const getFile = (path) => new File(...getSegments(path));
const getDirectory = (path) => new Directory(...getSegments(path));

function prepareDestination(path) {
  getDirectory(path.slice(0, -1)).create({ intermediates: true, idempotent: true });
  return getFile(path);
}

async function copyFile(sourcePath, destinationPath) {
  await getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true });
}

/** The device's copies of attachments. store/chat/filePaths.js describes the paths. */
export const attachmentFiles = {
  /** Moves a picker's temporary copy to `path`. */
  importFile: (uri, path) => new File(uri).move(prepareDestination(path)),
  copyFile,

  /** Replaces the content of a picker's temporary copy, and resolves to its URI. */
  async replaceBytes(uri, bytes) {
    new File(uri).write(bytes);
    return uri;
  },

  /** Resolves to null if there is no such file. */
  async getFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  /** Removes a file, or a directory with its content, if it exists. */
  async removePath(path) {
    [getFile(path), getDirectory(path)].find(({ exists }) => exists)?.delete();
  },

  /** Resolves to `{ status, body }` for any response. onProgress receives the count of bytes sent. */
  uploadFile: (path, { url, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      uploadType: UploadType.BINARY_CONTENT,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  /** Resolves to `{ status }` for any response. The file appears at `path` only when it is complete. */
  async downloadFile(path, { url, headers, signal, onProgress }) {
    try {
      const partialFile = prepareDestination([...path.slice(0, -1), `${path.at(-1)}.partial`]);
      const downloadedFile = await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      await downloadedFile.move(getFile(path), { overwrite: true });
      return { status: 200 };
    } catch (error) {
      const statusMatch = error.message.match(DOWNLOAD_STATUS_PATTERN);
      if (!statusMatch) throw error;
      return { status: Number(statusMatch[1]) };
    }
  },

  /** The receiving app sees the file's name, so a named copy is shared. It is erased with its message. */
  async shareFile(path, { name, mime }) {
    const namedPath = [...path.slice(0, -1), 'shared', name];
    await copyFile(path, namedPath);
    await shareAsync(getFile(namedPath).uri, { mimeType: mime });
  },

  /** Writes a copy into a directory that the user picks. Resolves to false if they cancel. */
  async saveFile(path, { name, mime }) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      const existingNames = directory.list().map((entry) => entry.name);
      directory.createFile(getUnusedFileName(name, existingNames), mime).write(await getFile(path).bytes());
      return true;
    } catch (error) {
      if (CANCELLED_PICK_CODES.includes(error.code)) return false;
      throw error;
    }
  },
};
