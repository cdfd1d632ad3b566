import { getChoreSectionId, isChoreAvailable, selectTodayChores } from '@porchlight/common/chores';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSpace } from '../../hooks/useSpace.js';
import { SPACING } from '../../theme/index.js';
import ChoreRow from './ChoreRow.js';
import { useChores } from './useChores.js';

const MAX_ROW_COUNT = 6;

/** Chores done today keep their rows, so that a tick can be undone, unless the list exceeds MAX_ROW_COUNT. */
function selectShownChores(chores, { userId, isTodayOnly }, dayContext) {
  const isUpcoming = (chore) =>
    getChoreSectionId(chore, dayContext) === 'upcoming' && isChoreAvailable(chore, dayContext.today);
  const upcomingChores = isTodayOnly ? [] : chores.filter((chore) => chore.assigneeId === userId && isUpcoming(chore));
  const ownChores = [...selectTodayChores(chores, userId, dayContext), ...upcomingChores];
  return ownChores.length > MAX_ROW_COUNT ? ownChores.filter(({ status }) => status !== 'done') : ownChores;
}

/** The user's chores in the current space. With isTodayOnly it leaves out later ones, and is hidden when empty. */
export default function OpenChoresSection({ title, isTodayOnly = false }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { userId } = useSpace().membership;
  const { chores, dayContext, loadState } = useChores();
  const shownChores = useMemo(
    () => selectShownChores(chores, { userId, isTodayOnly }, dayContext),
    [chores, userId, isTodayOnly, dayContext],
  );
  const hiddenCount = shownChores.length - MAX_ROW_COUNT;

  if (shownChores.length === 0 && (isTodayOnly || loadState !== 'ready')) return null;
  return (
    <View style={isTodayOnly && styles.myDaySection}>
      <Section title={title}>
        <RowGroup>
          {shownChores.slice(0, MAX_ROW_COUNT).map((chore) => (
            <ChoreRow key={chore.id} chore={chore} dayContext={dayContext} />
          ))}
          {shownChores.length === 0 && (
            <ListRow iconName="checkmark-done" iconTone="success" title={t('chores.noneOpen')} titleTone="muted" />
          )}
          {hiddenCount > 0 && (
            <ListRow
              title={t('chores.showMore', { count: hiddenCount })}
              titleTone="accent"
              hasChevron
              onPress={() => openRoute('ChoreList')}
            />
          )}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ myDaySection: { marginTop: SPACING.lg } });
