import { useTranslation } from 'react-i18next';
import FeatureSlot from '../../components/FeatureSlot.js';
import ChipField from '../../components/forms/ChipField.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useAppState, useRuntime } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSession.js';
import { THEME_MODES } from '../../theme/index.js';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { appStore, signOut } = useRuntime();
  const { requestConfirmation } = useOverlays();
  const themeMode = useAppState((state) => state.themeMode);
  const pendingCount = useSyncStatus((status) => status.pendingCount);

  const [handleSignOut] = useAction(async () => {
    const warning = {
      title: t('settings.unsentTitle'),
      message: t('settings.unsentMessage', { count: pendingCount }),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    };
    if (pendingCount === 0 || (await requestConfirmation(warning))) await signOut();
  });

  return (
    <ScreenLayout title={t('settings.title')}>
      <ScreenScrollView>
        <ChipField
          label={t('settings.theme')}
          options={THEME_MODES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={themeMode}
          onChange={(newMode) => appStore.setState({ themeMode: newMode })}
        />
        <FeatureSlot name="settings" />
        <RowGroup>
          <ListRow
            iconName="log-out-outline"
            iconTone="error"
            titleTone="error"
            title={t('settings.signOut')}
            onPress={handleSignOut}
          />
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
