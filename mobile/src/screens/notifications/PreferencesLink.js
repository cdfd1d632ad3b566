import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useDocumentState } from '../../hooks/useSession.js';
import { selectCanEditPreferences } from '../../store/notificationPreferences.js';

export default function PreferencesLink() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  if (!useDocumentState(selectCanEditPreferences)) return null;
  return (
    <Section title={t('notifications.title')}>
      <RowGroup>
        <ListRow
          iconName="notifications-outline"
          iconTone="warning"
          title={t('notifications.preferences')}
          hasChevron
          onPress={() => openRoute('NotificationPreferences')}
        />
      </RowGroup>
    </Section>
  );
}
