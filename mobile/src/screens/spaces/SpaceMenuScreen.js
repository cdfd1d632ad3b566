import { useTranslation } from 'react-i18next';
import FeatureSlot from '../../components/FeatureSlot.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSpace } from '../../hooks/useSpace.js';

export default function SpaceMenuScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { space, membership } = useSpace();
  return (
    <ScreenLayout title={t('tab.more')}>
      <ScreenScrollView>
        <Section title={space.name}>
          <RowGroup>
            <ListRow
              iconName="people"
              iconTone="blue"
              title={t('members.title')}
              hasChevron
              onPress={() => openRoute('MemberList')}
            />
            {membership.role !== 'child' && (
              <ListRow
                iconName="apps"
                title={t('spaces.moduleLibrary')}
                hasChevron
                onPress={() => openRoute('ModuleLibrary')}
              />
            )}
          </RowGroup>
          <FeatureSlot name="spaceMenu" />
        </Section>
        <Section title={t('app.name')}>
          <RowGroup>
            <ListRow
              iconName="swap-horizontal"
              iconTone="success"
              title={t('spaces.all')}
              hasChevron
              onPress={() => openRoute('SpaceList')}
            />
            <ListRow
              iconName="settings"
              iconTone="muted"
              title={t('settings.title')}
              hasChevron
              onPress={() => openRoute('Settings')}
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
