import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../hooks/useOverlays.js';
import { useAppState, useRuntime } from '../hooks/useRuntime.js';
import { useDocumentState, useSession } from '../hooks/useSession.js';
import EmailLinkSheet from '../screens/authentication/EmailLinkSheet.js';
import ChangePasswordSheet from '../screens/settings/ChangePasswordSheet.js';
import SetPasswordSheet from '../screens/settings/SetPasswordSheet.js';
import VerifyEmailSheet from '../screens/settings/VerifyEmailSheet.js';
import JoinSpaceSheet from '../screens/spaces/JoinSpaceSheet.js';
import { loadEmailAccount } from '../store/emailAccount.js';
import { selectUser } from '../store/users.js';
import { useAppLinks } from './useAppLinks.js';

/** Both prompts are kept in appStore, so they outlast a sign-up and a restart of the app. */
function SignedInPrompts() {
  const { appStore } = useRuntime();
  const { userId } = useSession();
  const { openSheet } = useOverlays();
  const hasProfile = useDocumentState((state) => Boolean(selectUser(state)));
  const inviteCode = useAppState((state) => state.pendingInviteCode);
  const needsPassword = useAppState((state) => state.passwordPromptUserId === userId);

  useEffect(() => {
    if (!hasProfile || !(inviteCode || needsPassword)) return;
    if (inviteCode) openSheet(JoinSpaceSheet, { initialCode: inviteCode });
    if (needsPassword) openSheet(SetPasswordSheet);
    appStore.setState({ pendingInviteCode: null, passwordPromptUserId: null });
  }, [appStore, openSheet, hasProfile, inviteCode, needsPassword]);
  return null;
}

/** Opens the sheet that a link or a sign-in leads to. No link redeems its code before the user presses a button. */
export default function EntryPrompts() {
  const { t } = useTranslation();
  const { appStore } = useRuntime();
  const session = useSession();
  const { openSheet, showToast } = useOverlays();

  async function handleSignedInEmailLink({ email, purpose, code }) {
    if ((await loadEmailAccount(session)).email !== email) showToast(t('auth.linkForOtherAccount'), 'error');
    else if (purpose === 'signIn') showToast(t('auth.alreadySignedIn'), 'information');
    else openSheet(purpose === 'verifyEmail' ? VerifyEmailSheet : ChangePasswordSheet, { linkCode: code });
  }

  useAppLinks((link) => {
    if (link.action === 'join') appStore.setState({ pendingInviteCode: link.code });
    else if (session) handleSignedInEmailLink(link);
    else openSheet(EmailLinkSheet, link);
  });
  return session && <SignedInPrompts />;
}
