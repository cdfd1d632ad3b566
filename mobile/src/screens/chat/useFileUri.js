import { useEffect, useState } from 'react';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { loadMessageFile } from '../../store/chat/cachedFiles.js';
import { getUnsentFilePath } from '../../store/chat/filePaths.js';

/**
 * Returns `{ uri, errorMessage, retryDownload }` for the device's copy of a file. messageId is null for a file in a draft or
 * the outbox. A failed download is repeated when the connection returns.
 */
export function useFileUri({ messageId, fileId, sizeBytes = 0 }) {
  const session = useSession();
  const { spaceId } = useSpace();
  const describeError = useDescribeError();
  const isOnline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'online');
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const uriRequest = messageId
      ? loadMessageFile(session, { spaceId, id: messageId }, { id: fileId, sizeBytes })
      : session.services.attachmentFiles.getFileUri(getUnsentFilePath(spaceId, fileId));
    uriRequest.then(
      (uri) => isCurrent && setResult({ fileId, uri }),
      (error) => isCurrent && setResult({ fileId, errorMessage: describeError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, describeError, spaceId, messageId, fileId, sizeBytes, isOnline, attemptCount]);

  function retryDownload() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  // A recycled list row holds the result for its previous file until the effect has run.
  return { ...(result.fileId === fileId && result), retryDownload };
}
