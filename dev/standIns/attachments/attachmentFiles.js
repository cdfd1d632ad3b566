import { downloadBlob, readBlob } from '../files.js';

// The browser's Cache Storage stands in for the file system, and a download for the share sheet and the save dialog.

const urisByKey = new Map();

const openFileCache = () => caches.open('attachments');
const getKey = (path) => `${location.origin}/${path.map(encodeURIComponent).join('/')}/`;

async function readFile(path) {
  return (await (await openFileCache()).match(getKey(path)))?.blob();
}

async function writeFile(path, blob) {
  await (await openFileCache()).put(getKey(path), new Response(blob));
}

async function listKeys(path) {
  const requests = await (await openFileCache()).keys();
  return requests.map(({ url }) => url).filter((key) => key.startsWith(getKey(path)));
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function sendRequest({ method, url, headers, body, responseType, signal, onProgress }) {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded }) => onProgress(loaded);
    request.onloadend = () => (request.status ? resolve(request) : reject(new Error(`No response to ${method}`)));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function exportFile(path, { name }) {
  downloadBlob(await readFile(path), name);
  return true;
}

export const attachmentFiles = {
  importFile: async (uri, path) => writeFile(path, await readBlob(uri)),
  replaceBytes: async (_uri, bytes) => URL.createObjectURL(new Blob([bytes])),
  copyFile: async (sourcePath, destinationPath) => writeFile(destinationPath, await readFile(sourcePath)),

  async getFileUri(path) {
    const key = getKey(path);
    const blob = urisByKey.has(key) ? null : await readFile(path);
    if (blob) urisByKey.set(key, URL.createObjectURL(blob));
    return urisByKey.get(key) ?? null;
  },

  async listDirectory(path) {
    const encodedNames = (await listKeys(path)).map((key) => key.slice(getKey(path).length).split('/')[0]);
    return [...new Set(encodedNames)].map(decodeURIComponent);
  },

  async removePath(path) {
    for (const key of await listKeys(path)) {
      await (await openFileCache()).delete(key);
      urisByKey.delete(key);
    }
  },

  async uploadFile(path, options) {
    const body = await readFile(path);
    if (!body) throw new Error(`No file at path=${path.join('/')}`);
    const { status, response } = await sendRequest({ ...options, method: 'POST', body, responseType: 'text' });
    return { status, body: response };
  },

  async downloadFile(path, options) {
    const { status, response } = await sendRequest({ ...options, method: 'GET', responseType: 'blob' });
    if (status === 200) await writeFile(path, response);
    return { status };
  },

  shareFile: exportFile,
  saveFile: exportFile,
};
