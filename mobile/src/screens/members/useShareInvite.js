import { getLocalDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatDate } from '../../i18n/formatDates.js';
import { getInviteLink } from '../../store/invites.js';

/** Returns a function that opens the system's share sheet with the link and the code of an invite. */
export function useShareInvite() {
  const { t } = useTranslation();
  const session = useSession();
  const { space } = useSpace();
  const [shareInvite] = useAction((invite) =>
    session.services.links.shareText(
      t('invites.message', {
        spaceName: space.name,
        link: getInviteLink(session, invite),
        code: invite.code,
        date: formatDate(getLocalDate(invite.expiresAt, space.timeZone), 'long'),
      }),
    ),
  );
  return shareInvite;
}
