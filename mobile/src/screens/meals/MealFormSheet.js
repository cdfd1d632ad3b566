import { buildDishIndex, findEarlierDishes } from '@porchlight/common/meals';
import { titleSchema } from '@porchlight/common/schemas';
import { useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import SecondaryActions from '../../components/SecondaryActions.js';
import { useCloseSheet, useOverlays, useValueBeforeClosing } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { removeMeal, saveMeal } from '../../store/meals.js';
import { describeSlot } from './describeSlot.js';
import IngredientPreviewSheet from './IngredientPreviewSheet.js';
import MoveMealSheet from './MoveMealSheet.js';
import { useMealPlan } from './useMealPlan.js';

const mealFormSchema = v.object({ dish: titleSchema, ingredientText: v.string() });

function EarlierDishes({ slots, typedDish, onSelect }) {
  const { t } = useTranslation();
  const dishIndex = useMemo(() => buildDishIndex(slots), [slots]);
  const dishes = findEarlierDishes(dishIndex, typedDish).filter(
    ({ dish, ingredients }) => dish !== typedDish || ingredients.length > 0,
  );
  if (dishes.length === 0) return null;
  return (
    <RowGroup role="group" aria-label={t('meals.cookedBefore')}>
      {dishes.map(({ dish, ingredients }) => (
        <ListRow
          key={dish}
          iconName="time-outline"
          iconTone="warning"
          title={dish}
          subtitle={
            ingredients.length > 0 ? t('meals.useIngredients', { count: ingredients.length }) : t('meals.cookedBefore')
          }
          onPress={() => onSelect({ dish, ingredientText: ingredients.join('\n') })}
        />
      ))}
    </RowGroup>
  );
}

export default function MealFormSheet({ slot }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { openSheet, showUndoToast } = useOverlays();
  const { spaceId, slots, canShop } = useMealPlan();
  const earlierSlots = useValueBeforeClosing(slots);
  const afterSaveRef = useRef(null);
  const form = useSchemaForm({
    schema: mealFormSchema,
    defaultValues: { dish: slot.dish ?? '', ingredientText: slot.ingredients.join('\n') },
    onSubmit(values) {
      saveMeal(session, spaceId, slot, values);
      closeSheet();
      afterSaveRef.current?.();
    },
  });
  const { dish, ingredientText } = useWatch({ control: form.control });
  const hasIngredients = ingredientText.trim() !== '';

  async function saveAndOpenSheet(Component, props) {
    afterSaveRef.current = () => openSheet(Component, props);
    await form.submitForm();
    afterSaveRef.current = null;
  }

  function handleSelectDish(values) {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value, { shouldDirty: true });
  }

  function handleRemove() {
    showUndoToast(t('meals.removed', { dish: slot.dish }), removeMeal(session, spaceId, slot));
    closeSheet();
  }

  const shopAction = {
    label: t('meals.addIngredients'),
    iconName: 'cart-outline',
    onPress: () => saveAndOpenSheet(IngredientPreviewSheet, { slotKeys: [slot] }),
  };
  const moveAction = {
    label: t('meals.move'),
    iconName: 'swap-vertical',
    onPress: () => saveAndOpenSheet(MoveMealSheet, { slot }),
  };

  return (
    <FormSheet
      title={describeSlot(slot)}
      form={form}
      deleteLabel={t('meals.remove')}
      onDelete={slot.dish ? handleRemove : undefined}
    >
      <FormField
        form={form}
        name="dish"
        label={t('meals.dish')}
        placeholder={t('meals.dishPlaceholder')}
        onSubmitEditing={form.submitForm}
      />
      {!hasIngredients && dish !== '' && (
        <EarlierDishes slots={earlierSlots} typedDish={dish} onSelect={handleSelectDish} />
      )}
      <FormField
        form={form}
        name="ingredientText"
        label={t('meals.ingredients')}
        hint={t('meals.ingredientsHint')}
        multiline
        autoCapitalize="none"
        inputStyle={styles.ingredientInput}
      />
      <SecondaryActions actions={[canShop && hasIngredients && shopAction, slot.dish && moveAction].filter(Boolean)} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ ingredientInput: { minHeight: 144 } });
