import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useInbox } from './useInbox.js';

export default function InboxButton() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const unreadCount = useInbox().unreadIds.size;
  const label = t('notifications.title');
  return (
    <IconButton
      iconName="notifications-outline"
      label={unreadCount > 0 ? t('state.withUnreadCount', { label, count: unreadCount }) : label}
      badgeCount={unreadCount}
      onPress={() => openRoute('Inbox')}
    />
  );
}
