import { checklistDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import { uncheckListItems } from '../../store/shopping.js';
import { SPACING } from '../../theme/index.js';
import ItemList from '../shopping/ItemList.js';
import { useList, useListContent } from '../shopping/useList.js';
import ChecklistProgress from './ChecklistProgress.js';
import ChecklistSheet from './ChecklistSheet.js';

function ListProgress({ list }) {
  const itemCount = useListContent(list, ({ items }) => items.length);
  const checkedCount = itemCount - useListContent(list, ({ uncheckedCount }) => uncheckedCount);
  return <ChecklistProgress checkedCount={checkedCount} itemCount={itemCount} style={styles.progress} />;
}

export default function ChecklistScreen({ route }) {
  const { checklistId } = route.params;
  const { t } = useTranslation();
  const session = useSession();
  const openRoute = useOpenRoute();
  const { spaceId, membership } = useSpace();
  const { openSheet, showUndoToast } = useOverlays();
  const { documentsById, loadState: checklistLoadState } = useCollection(spaceId, checklistDefinition);
  const { list, hasItems, loadState } = useList(checklistId);
  const checklist = documentsById.get(checklistId);

  function handleUncheckAll() {
    const { itemCount, undoUncheck } = uncheckListItems(session, list);
    showUndoToast(t('checklists.unchecked', { count: itemCount }), undoUncheck);
  }

  if (!checklist) {
    return (
      <ScreenLayout title={t('checklists.quickAdd')} loadState={checklistLoadState}>
        <EmptyState
          iconName="list-outline"
          title={t('checklists.missingTitle')}
          message={t('checklists.missingMessage')}
          actionLabel={t('checklists.showAll')}
          onAction={() => openRoute('ChecklistList')}
        />
      </ScreenLayout>
    );
  }

  const editButton = canWriteDocument(checklistDefinition, membership, checklist) && (
    <IconButton
      iconName="create-outline"
      label={t('checklists.edit')}
      onPress={() => openSheet(ChecklistSheet, { checklist })}
    />
  );
  return (
    <ScreenLayout title={checklist.name} actions={editButton} loadState={loadState}>
      {hasItems && <ListProgress list={list} />}
      <ItemList
        key={checklistId}
        list={list}
        checkedActionLabel={t('checklists.uncheckAll')}
        onCheckedAction={handleUncheckAll}
        emptyState={
          <EmptyState iconName="list-outline" title={t('checklists.noItems')} message={t('shopping.emptyMessage')} />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ progress: { padding: SPACING.lg, paddingBottom: SPACING.sm } });
