import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import { useDeferredList } from '../../hooks/useDeferredList.js';
import { useDocumentList, useSyncStatus } from '../../hooks/useSession.js';
import { selectOwnMembership, selectSpaces } from '../../store/spaces.js';
import { selectSyncPhase } from '../../store/syncStatus.js';
import { SPACING } from '../../theme/index.js';
import ExportButton from './ExportButton.js';
import OwnedSpaceCard from './OwnedSpaceCard.js';
import TopicCard from './TopicCard.js';
import { useAccountDeletion } from './useAccountDeletion.js';

const FIRST_FRAME_CARD_COUNT = 3;

const selectOwnedSpaces = (state) =>
  selectSpaces(state).filter(({ id }) => selectOwnMembership(state, id).role === 'owner');

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const ownedSpaces = useDeferredList(useDocumentList(selectOwnedSpaces), FIRST_FRAME_CARD_COUNT);
  const isOffline = useSyncStatus(selectSyncPhase) === 'offline';
  const [handleDelete, isDeleting] = useAccountDeletion();

  return (
    <ScreenLayout title={t('accountDeletion.title')}>
      <ScreenScrollView gap={SPACING.md}>
        {isOffline && <Notice tone="warning" message={t('accountDeletion.offline')} />}
        <TopicCard
          iconName="trash"
          tone="error"
          title={t('accountDeletion.removedTitle')}
          text={t('accountDeletion.removedText')}
        />
        <TopicCard
          iconName="people"
          tone="blue"
          title={t('accountDeletion.keptTitle')}
          text={t('accountDeletion.keptText')}
        />
        {ownedSpaces.length > 0 && (
          <Section title={t('accountDeletion.ownedSpaces')}>
            {ownedSpaces.map((space) => (
              <OwnedSpaceCard key={space.id} space={space} />
            ))}
          </Section>
        )}
        <ExportButton isDisabled={isOffline || isDeleting} />
        <Button
          variant="danger"
          iconName="trash-outline"
          label={t('accountDeletion.title')}
          isBusy={isDeleting}
          isDisabled={isOffline}
          onPress={handleDelete}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
