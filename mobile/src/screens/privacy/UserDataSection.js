import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useDocumentState } from '../../hooks/useSession.js';
import { selectUser } from '../../store/users.js';
import { useDataExport } from './useDataExport.js';

export default function UserDataSection() {
  const { t } = useTranslation();
  const palette = usePalette();
  const openRoute = useOpenRoute();
  const hasAccount = useDocumentState((state) => !selectUser(state)?.childProfileSpaceId);
  const [exportData, isExporting] = useDataExport();

  return (
    <Section title={t('privacy.sectionTitle')}>
      <RowGroup>
        <ListRow
          iconName="shield-checkmark"
          iconTone="success"
          title={t('privacy.title')}
          subtitle={t('privacy.hint')}
          hasChevron
          onPress={() => openRoute('Privacy')}
        />
        {hasAccount && (
          <ListRow
            iconName="download"
            iconTone="blue"
            title={t('dataExport.title')}
            subtitle={isExporting ? t('dataExport.inProgress') : t('dataExport.hint')}
            trailing={isExporting && <ActivityIndicator aria-hidden color={palette.accent} />}
            isDisabled={isExporting}
            onPress={exportData}
          />
        )}
        {hasAccount && (
          <ListRow
            iconName="trash"
            iconTone="error"
            titleTone="error"
            title={t('accountDeletion.title')}
            subtitle={t('accountDeletion.hint')}
            hasChevron
            onPress={() => openRoute('DeleteAccount')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
