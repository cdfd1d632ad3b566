import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { requestOwnEmailCode } from '../../store/emailAccount.js';

/** Mails a code to the signed-in user. requestCode throws on a failure; handleSend shows it. */
export function useOwnEmailCode(purpose) {
  const { i18n } = useTranslation();
  const session = useSession();
  const [isSent, setIsSent] = useState(false);

  async function requestCode() {
    await requestOwnEmailCode(session, { purpose, language: i18n.language });
    setIsSent(true);
  }

  const [handleSend, isSending] = useAction(requestCode);
  return { isSent, isSending, requestCode, handleSend };
}
