import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import FeatureSlot from '../../components/FeatureSlot.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useDeferredList } from '../../hooks/useDeferredList.js';
import { useHasAppeared } from '../../hooks/useHasAppeared.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDocumentList, useDocumentState } from '../../hooks/useSession.js';
import { selectIsSpaceListLoading, selectSpaces } from '../../store/spaces.js';
import { selectUser } from '../../store/users.js';
import JoinSpaceSheet from './JoinSpaceSheet.js';
import NewSpaceSheet from './NewSpaceSheet.js';
import SpaceCard from './SpaceCard.js';

/** As many as fit on a phone below My day. */
const FIRST_FRAME_CARD_COUNT = 6;

const SpaceList = memo(function SpaceList() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { openSheet } = useOverlays();
  const spaces = useDocumentList(selectSpaces);
  const shownSpaces = useDeferredList(spaces, FIRST_FRAME_CARD_COUNT);
  const isLoading = useDocumentState(selectIsSpaceListLoading) && spaces.length === 0;
  const isChildProfile = useDocumentState((state) => Boolean(selectUser(state)?.childProfileSpaceId));

  const actions = (
    <>
      <FeatureSlot name="spaceListHeader" />
      <IconButton iconName="settings-outline" label={t('settings.title')} onPress={() => openRoute('Settings')} />
    </>
  );

  return (
    <ScreenLayout
      title={t('spaces.title')}
      leading={null}
      actions={actions}
      loadState={isLoading ? 'loading' : 'ready'}
    >
      <ScreenScrollView>
        {spaces.length === 0 ? (
          <EmptyState iconName="home-outline" title={t('spaces.emptyTitle')} message={t('spaces.emptyMessage')} />
        ) : (
          <>
            <FeatureSlot name="spaceList" />
            <Section title={t('spaces.yourSpaces')}>
              {shownSpaces.map((space) => (
                <SpaceCard key={space.id} space={space} />
              ))}
            </Section>
          </>
        )}
        {!isChildProfile && (
          <RowGroup>
            <ListRow
              iconName="add-circle"
              title={t('spaces.create')}
              subtitle={t('spaces.createDescription')}
              hasChevron
              onPress={() => openSheet(NewSpaceSheet)}
            />
            <ListRow
              iconName="key"
              iconTone="blue"
              title={t('spaces.join')}
              subtitle={t('spaces.joinDescription')}
              hasChevron
              onPress={() => openSheet(JoinSpaceSheet)}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
});

/** The app starts with this screen beneath the last space, and must not load every other space for it. */
export default function SpaceListScreen() {
  return useHasAppeared() && <SpaceList />;
}
