import { listItemDefinition } from '@porchlight/common/collections';
import { SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { getMealSlot, planIngredientAdditions } from '@porchlight/common/meals';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import ChipField from '../../components/forms/ChipField.js';
import LoadingState from '../../components/LoadingState.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import PressableArea from '../../components/PressableArea.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useCloseSheet, useIsSheetClosing, useOverlays, useValueBeforeClosing } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { addIngredientsToList, getExcludedIngredientIds, setExcludedIngredientIds } from '../../store/meals.js';
import { SPACING } from '../../theme/index.js';
import ItemSummary, { getItemLabel } from '../shopping/ItemSummary.js';
import { useMealPlan } from './useMealPlan.js';

const IngredientRow = memo(function IngredientRow({ row, isSelected, onToggle }) {
  return (
    <PressableArea
      role="checkbox"
      aria-label={getItemLabel(row)}
      aria-checked={isSelected}
      onPress={() => onToggle(row.id)}
      style={styles.row}
    >
      <ItemSummary text={row.text} qty={row.qty} detail={row.dishes.join(' · ')} isChecked={isSelected} />
    </PressableArea>
  );
});

/** `slotKeys` are the `{ date, meal }` of the meals to shop for. */
export default function IngredientPreviewSheet({ slotKeys }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const isClosing = useIsSheetClosing();
  const { showToast } = useOverlays();
  const { spaceId, slotsById, today } = useMealPlan();
  const { documents, loadState } = useCollection(spaceId, listItemDefinition);
  const items = useMemo(() => documents.filter(({ listId }) => listId === SHOPPING_LIST_ID), [documents]);
  const [excludedIds, setExcludedIds] = useState(() => getExcludedIngredientIds(session, spaceId));
  const [skipsPastDays, setSkipsPastDays] = useState(false);
  const slots = useMemo(
    () =>
      slotKeys.map((slotKey) => getMealSlot(slotsById, slotKey)).filter(({ ingredients }) => ingredients.length > 0),
    [slotKeys, slotsById],
  );
  const spansToday = slots.some(({ date }) => date < today) && slots.some(({ date }) => date >= today);
  const plannedRows = useMemo(() => {
    const includedSlots = slots.filter(({ date }) => !skipsPastDays || date >= today);
    return planIngredientAdditions(includedSlots, items);
  }, [slots, skipsPastDays, today, items]);
  const rows = useValueBeforeClosing(plannedRows);
  const missingRows = rows.filter(({ writes }) => writes.length > 0);
  const listedRows = rows.filter(({ writes }) => writes.length === 0);
  const selectedRows = missingRows.filter(({ id }) => !excludedIds.includes(id));

  const handleToggle = useCallback(
    (id) => setExcludedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id])),
    [],
  );
  const [addSelectedRows] = useAction(() => {
    addIngredientsToList(session, spaceId, selectedRows);
    setExcludedIngredientIds(session, spaceId, excludedIds);
    showToast(t('meals.addedToList', { count: selectedRows.length }));
    closeSheet();
  });

  if (loadState === 'loading') {
    return (
      <Sheet title={t('meals.addIngredients')}>
        <LoadingState />
      </Sheet>
    );
  }
  const addButton = missingRows.length > 0 && (
    <Button
      label={t('meals.addCount', { count: selectedRows.length })}
      isDisabled={selectedRows.length === 0 || isClosing}
      onPress={addSelectedRows}
    />
  );
  return (
    <Sheet title={t('meals.addIngredients')} footer={addButton}>
      {spansToday && (
        <ChipField
          label={t('meals.days')}
          isLabelHidden
          options={[
            { value: false, label: t('meals.wholeWeek') },
            { value: true, label: t('meals.fromToday') },
          ]}
          value={skipsPastDays}
          onChange={setSkipsPastDays}
        />
      )}
      {missingRows.length > 0 ? (
        <>
          <Typography tone="muted">{t('meals.previewHint')}</Typography>
          <RowGroup>
            {missingRows.map((row) => (
              <IngredientRow
                key={row.id}
                row={row}
                isSelected={!excludedIds.includes(row.id)}
                onToggle={handleToggle}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <Notice tone="success" message={t('meals.nothingToAdd')} />
      )}
      {listedRows.length > 0 && (
        <Section title={t('meals.alreadyListed')}>
          <Typography tone="secondary" style={styles.listedNames}>
            {listedRows.map(({ text }) => text).join(' · ')}
          </Typography>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  listedNames: { paddingHorizontal: SPACING.xs },
});
