import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSpace } from '../../hooks/useSpace.js';

export default function SpaceSettingsLink() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  if (useSpace().membership.isChildProfile) return null;
  return (
    <RowGroup>
      <ListRow
        iconName="options"
        iconTone="warning"
        title={t('spaceSettings.title')}
        hasChevron
        onPress={() => openRoute('SpaceSettings')}
      />
    </RowGroup>
  );
}
