import { NOTIFYING_MODULE_IDS } from '@porchlight/common/notifications';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useAllFeatures } from '../../hooks/useFeatures.js';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { selectCanEditPreferences, setModuleMuted } from '../../store/notificationPreferences.js';
import { selectUser } from '../../store/users.js';
import MailPreferences from './MailPreferences.js';
import PermissionNotice from './PermissionNotice.js';

export default function NotificationPreferencesScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const user = useDocumentState(selectUser);
  const canEditPreferences = useDocumentState(selectCanEditPreferences);
  const moduleFeatures = useAllFeatures().filter(({ id }) => NOTIFYING_MODULE_IDS.includes(id));

  return (
    <ScreenLayout
      title={t('notifications.preferencesTitle')}
      subtitle={t('notifications.preferencesSubtitle')}
      loadState={user ? 'ready' : 'loading'}
    >
      {canEditPreferences ? (
        <ScreenScrollView>
          <PermissionNotice />
          <Section title={t('notifications.moduleSection')}>
            <RowGroup>
              {moduleFeatures.map(({ id, iconName, tone }) => (
                <SwitchRow
                  key={id}
                  iconName={iconName}
                  iconTone={tone}
                  label={t(`module.${id}`)}
                  subtitle={t(`notifications.module.${id}`)}
                  value={!user.mutedModuleIds.includes(id)}
                  onChange={(isEnabled) => setModuleMuted(session, id, !isEnabled)}
                />
              ))}
            </RowGroup>
            <Notice message={t('notifications.delayExplanation')} />
          </Section>
          <MailPreferences user={user} moduleFeatures={moduleFeatures} />
        </ScreenScrollView>
      ) : (
        <EmptyState iconName="notifications-outline" title={t('notifications.childProfileMessage')} />
      )}
    </ScreenLayout>
  );
}
