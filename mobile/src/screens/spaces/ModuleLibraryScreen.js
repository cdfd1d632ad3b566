import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import RowGroup from '../../components/RowGroup.js';
import SwitchRow from '../../components/SwitchRow.js';
import Typography from '../../components/Typography.js';
import { useAllFeatures } from '../../hooks/useFeatures.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { setModuleEnabled } from '../../store/spaces.js';
import { SPACING } from '../../theme/index.js';

function ModuleRow({ feature: { moduleId, iconName, tone } }) {
  const { t } = useTranslation();
  const session = useSession();
  const { space, membership } = useSpace();
  const isEnabled = space.enabledModules.includes(moduleId);
  const label = t(`module.${moduleId}`);
  const rowProps = { iconName, iconTone: tone, subtitle: t(`module.${moduleId}.description`) };

  if (membership.role !== 'owner') {
    const status = isEnabled ? (
      <Pill tone="success" label={t('state.on')} />
    ) : (
      <Pill tone="muted" label={t('state.off')} />
    );
    return <ListRow title={label} trailing={status} {...rowProps} />;
  }
  return (
    <SwitchRow
      label={label}
      value={isEnabled}
      onChange={(value) => setModuleEnabled(session, space, moduleId, value)}
      {...rowProps}
    />
  );
}

export default function ModuleLibraryScreen() {
  const { t } = useTranslation();
  const { membership } = useSpace();
  const moduleFeatures = useAllFeatures().filter(({ id, moduleId }) => id === moduleId);
  return (
    <ScreenLayout title={t('spaces.moduleLibrary')}>
      <ScreenScrollView gap={SPACING.lg}>
        <Typography tone="muted">
          {membership.role === 'owner' ? t('spaces.moduleLibraryHint') : t('spaces.moduleLibraryOwnerOnly')}
        </Typography>
        <RowGroup>
          {moduleFeatures.map((feature) => (
            <ModuleRow key={feature.id} feature={feature} />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
