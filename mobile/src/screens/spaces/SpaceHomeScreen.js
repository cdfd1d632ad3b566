import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import FeatureSlot from '../../components/FeatureSlot.js';
import Icon from '../../components/Icon.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import PressableArea from '../../components/PressableArea.js';
import RowGroup from '../../components/RowGroup.js';
import SpaceAvatar from '../../components/SpaceAvatar.js';
import { useAvailableFeatures } from '../../hooks/useFeatures.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSpace } from '../../hooks/useSpace.js';
import { SPACING } from '../../theme/index.js';
import ModuleTiles from './ModuleTiles.js';

export default function SpaceHomeScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { spaceId, space, membership } = useSpace();
  const { members } = useMembers(spaceId);
  const moduleFeatures = useAvailableFeatures().filter(({ id, moduleId }) => id === moduleId);
  const isOwner = membership.role === 'owner';

  const spaceButton = (
    <PressableArea aria-label={t('spaces.all')} onPress={() => openRoute('SpaceList')} style={styles.spaceButton}>
      <Icon name="chevron-back" size={18} tone="muted" />
      <SpaceAvatar space={space} size={44} />
    </PressableArea>
  );

  return (
    <ScreenLayout
      title={space.name}
      subtitle={members.length > 0 ? t('spaces.memberCount', { count: members.length }) : t(`spaceType.${space.type}`)}
      leading={spaceButton}
      actions={<FeatureSlot name="spaceHomeHeader" />}
    >
      <ScreenScrollView>
        <FeatureSlot name="spaceHomeTop" />
        {moduleFeatures.length > 0 ? (
          <ModuleTiles features={moduleFeatures} />
        ) : (
          <EmptyState
            iconName="apps-outline"
            title={t('spaces.noModulesTitle')}
            message={t('spaces.noModulesMessage')}
            actionLabel={t('spaces.moduleLibrary')}
            onAction={isOwner ? () => openRoute('ModuleLibrary') : undefined}
          />
        )}
        {isOwner && members.length === 1 && (
          <RowGroup isHighlighted>
            <ListRow
              iconName="person-add"
              title={t('spaces.aloneTitle')}
              subtitle={t('spaces.aloneMessage')}
              hasChevron
              onPress={() => openRoute('MemberList')}
            />
          </RowGroup>
        )}
        <FeatureSlot name="spaceHome" />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  spaceButton: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.sm, marginRight: SPACING.sm },
});
