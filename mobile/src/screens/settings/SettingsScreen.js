import { useTranslation } from 'react-i18next';
import FeatureSlot from '../../components/FeatureSlot.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useDocumentState } from '../../hooks/useSession.js';
import { useUnsentCount } from '../../hooks/useUnsentCount.js';
import { selectUser } from '../../store/users.js';
import AccountSection from './AccountSection.js';
import AppearanceSection from './AppearanceSection.js';

function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useRuntime();
  const { requestConfirmation } = useOverlays();
  const unsentCount = useUnsentCount();

  const [handleSignOut] = useAction(async () => {
    const warning = {
      title: t('settings.unsentTitle'),
      message: t('settings.unsentMessage', { count: unsentCount }),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    };
    if (unsentCount === 0 || (await requestConfirmation(warning))) await signOut();
  });

  return (
    <RowGroup>
      <ListRow
        iconName="log-out-outline"
        iconTone="error"
        titleTone="error"
        title={t('settings.signOut')}
        onPress={handleSignOut}
      />
    </RowGroup>
  );
}

export default function SettingsScreen() {
  const { t } = useTranslation();
  const user = useDocumentState(selectUser);
  const isChildProfile = Boolean(user?.childProfileSpaceId);
  return (
    <ScreenLayout title={t('settings.title')}>
      <ScreenScrollView>
        {user && !isChildProfile && <AccountSection user={user} />}
        <AppearanceSection />
        <FeatureSlot name="settings" />
        {!isChildProfile && <SignOutRow />}
        <FeatureSlot name="settingsFooter" />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
