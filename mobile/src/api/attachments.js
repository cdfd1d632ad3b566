import { BINARY_MIME, getAttachmentUrl } from '@porchlight/common/chat';
import { AppError } from './AppError.js';
import { applyTimeout } from './applyTimeout.js';
import { callFunction } from './callFunction.js';

// Every URL is built from functionsUrl and ids, so the ID token goes to no address that a message supplies.

/** A large transfer has no total time limit, but fails after this long without progress. */
const STALL_TIMEOUT_MS = 90_000;

const ERROR_CODES_BY_DOWNLOAD_STATUS = { 401: 'session-expired', 403: 'not-a-member', 404: 'attachment-not-found' };

/** Calls `sendRequest({ authorization, signal, onProgress })`. A request without a response is a network error. */
async function runTransfer({ auth }, { signal, onProgress }, sendRequest) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  function handleProgress(byteCount) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    onProgress?.(byteCount);
  }
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  try {
    const idToken = await applyTimeout(auth.authStateReady().then(() => auth.currentUser.getIdToken()));
    const authorization = `Bearer ${idToken}`;
    return await sendRequest({ authorization, signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    throw new AppError('network', { cause: error });
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

/** A failure outside the handler, such as a gateway error, has an HTML or plain-text body. */
function parseResponseBody(body) {
  try {
    return JSON.parse(body);
  } catch (error) {
    throw new AppError('network', { cause: error });
  }
}

/** Uploads the device file at `path`, and resolves to `{ url, mime, sizeBytes }`. */
export async function uploadAttachment({ firebase, attachmentFiles }, request, transferOptions) {
  const { spaceId, attachmentId, path, name, mime } = request;
  const { status, body } = await runTransfer(firebase, transferOptions, ({ authorization, ...options }) =>
    attachmentFiles.uploadFile(path, {
      url: `${firebase.functionsUrl}/uploadAttachment?${new URLSearchParams({ spaceId, attachmentId })}`,
      headers: {
        Authorization: authorization,
        'Content-Type': BINARY_MIME,
        'X-File-Metadata': new URLSearchParams({ name, mime }).toString(),
      },
      ...options,
    }),
  );
  const result = parseResponseBody(body);
  if (status === 200) return result;
  const { errorCode = 'network', params } = result.error?.details ?? {};
  throw new AppError(errorCode, { params });
}

/** Downloads a file to the device file at `path`. */
export async function downloadAttachment({ firebase, attachmentFiles }, { path, ...key }, transferOptions) {
  const { status } = await runTransfer(firebase, transferOptions, ({ authorization, ...options }) =>
    attachmentFiles.downloadFile(path, {
      url: `${firebase.functionsUrl}/${getAttachmentUrl(key)}`,
      headers: { Authorization: authorization },
      ...options,
    }),
  );
  if (status !== 200) throw new AppError(ERROR_CODES_BY_DOWNLOAD_STATUS[status] ?? 'network');
}

export function discardAttachments(firebase, { spaceId, attachmentIds }) {
  return callFunction(firebase, 'discardAttachments', { spaceId, attachmentIds });
}
