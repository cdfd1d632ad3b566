import { checklistDefinition, listItemDefinition } from '@porchlight/common/collections';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconSquare from '../../components/IconSquare.js';
import CardListScreen from '../../components/layout/CardListScreen.js';
import Typography from '../../components/Typography.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { countItemsByList } from '../../store/checklists.js';
import { canWriteDocument } from '../../store/documents.js';
import ChecklistProgress from './ChecklistProgress.js';
import ChecklistSheet from './ChecklistSheet.js';

const ChecklistCard = memo(function ChecklistCard({ checklist, checkedCount, itemCount }) {
  const openRoute = useOpenRoute();
  const isComplete = itemCount > 0 && checkedCount === itemCount;
  return (
    <Card onPress={() => openRoute('Checklist', { checklistId: checklist.id })} style={styles.card}>
      <IconSquare iconName={isComplete ? 'checkmark-done' : 'list'} tone={isComplete ? 'success' : 'accent'} />
      <View style={styles.textColumn}>
        <Typography variant="cardTitle">{checklist.name}</Typography>
        <ChecklistProgress checkedCount={checkedCount} itemCount={itemCount} />
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
});

export default function ChecklistListScreen() {
  const { t, i18n } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { openSheet } = useOverlays();
  const { documents, loadState } = useCollection(spaceId, checklistDefinition);
  const { documents: items, loadState: itemLoadState } = useCollection(spaceId, listItemDefinition);
  const checklists = useMemo(
    () => [...documents].sort((left, right) => left.name.localeCompare(right.name, i18n.language)),
    [documents, i18n.language],
  );
  const countsByListId = useMemo(() => countItemsByList(items), [items]);

  return (
    <CardListScreen
      title={t('module.checklists')}
      loadState={loadState === 'ready' ? itemLoadState : loadState}
      addLabel={t('checklists.create')}
      onAdd={canWriteDocument(checklistDefinition, membership) ? () => openSheet(ChecklistSheet) : undefined}
      emptyState={{
        iconName: 'list-outline',
        title: t('checklists.emptyTitle'),
        message: t('checklists.emptyMessage'),
        actionLabel: t('checklists.emptyAction'),
      }}
      data={checklists}
      renderItem={({ item }) => <ChecklistCard checklist={item} {...countsByListId.get(item.id)} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  textColumn: { flex: 1, gap: 2 },
});
