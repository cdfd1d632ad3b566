import { listItemDefinition, mealSlotDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { getAppendPosition, POSITION_SPACING, SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { getMealSlot, planWeekCopy } from '@porchlight/common/meals';
import { dequal } from 'dequal';
import { getDeviceValue, setDeviceValue } from './deviceValues.js';
import { buildCreateEdit, buildUpdateEdit, enqueueEdits } from './documents.js';
import { getListItems } from './shopping.js';
import { parseTextLines } from './textLines.js';
import { getView } from './views.js';

const EMPTY_MEAL = { dish: null, ingredients: [] };
const EXCLUDED_IDS_NAME = 'excludedIngredientIds';
const MAX_EXCLUDED_ID_COUNT = 200;

function getSlotsById(session, spaceId) {
  return getView(session, { spaceId, definition: mealSlotDefinition }).documentsById;
}

/** Always a create, which merges as an update if the slot already has a document. */
function buildSlotEdit(spaceId, { id, date, meal }, { dish, ingredients }) {
  return buildCreateEdit(mealSlotDefinition, { spaceId, id }, { date, meal, dish, ingredients });
}

/** Like buildSlotEdit, but has no effect if the slot's dish on arrival is not expectedDish. */
function buildConditionalSlotEdit(spaceId, slot, content, expectedDish) {
  return { ...buildSlotEdit(spaceId, slot, content), expectedFields: { dish: expectedDish } };
}

/** `slot` is the slot as it was when the form opened. Saving it unchanged overwrites no concurrent edit. */
export function saveMeal(session, spaceId, slot, { dish, ingredientText }) {
  const content = { dish, ingredients: parseTextLines(ingredientText, LIMITS.ingredientsPerMeal) };
  if (dequal(content, { dish: slot.dish, ingredients: slot.ingredients })) return;
  enqueueEdits(session, [buildSlotEdit(spaceId, slot, content)]);
}

/** Returns a function that undoes the removal. */
export function removeMeal(session, spaceId, slotKey) {
  const slot = getMealSlot(getSlotsById(session, spaceId), slotKey);
  enqueueEdits(session, [buildSlotEdit(spaceId, slot, EMPTY_MEAL)]);
  return () => enqueueEdits(session, [buildConditionalSlotEdit(spaceId, slot, slot, null)]);
}

/** Swaps the meals of two `{ date, meal }` slots. The shopping items that came from each follow it. */
export function swapMeals(session, spaceId, sourceKey, targetKey) {
  const [source, target] = [sourceKey, targetKey].map((key) => getMealSlot(getSlotsById(session, spaceId), key));
  if (source.id === target.id) return;
  const swappedIds = { [source.id]: target.id, [target.id]: source.id };
  const itemEdits = getListItems(session, { spaceId, listId: SHOPPING_LIST_ID })
    .filter(({ mealSlotIds }) => mealSlotIds.includes(source.id) !== mealSlotIds.includes(target.id))
    .map((item) =>
      buildUpdateEdit(listItemDefinition, item, { mealSlotIds: item.mealSlotIds.map((id) => swappedIds[id] ?? id) }),
    );
  enqueueEdits(session, [buildSlotEdit(spaceId, target, source), buildSlotEdit(spaceId, source, target), ...itemEdits]);
}

/** Fills the week's empty slots from the week before. Returns `{ mealCount, undoCopy }`. */
export function copyPreviousWeek(session, spaceId, weekStartDate) {
  const slots = planWeekCopy(getSlotsById(session, spaceId), weekStartDate);
  const enqueueForSlots = (buildEdit) => enqueueEdits(session, slots.map(buildEdit));
  enqueueForSlots((slot) => buildConditionalSlotEdit(spaceId, slot, slot, null));
  return {
    mealCount: slots.length,
    undoCopy: () => enqueueForSlots((slot) => buildConditionalSlotEdit(spaceId, slot, EMPTY_MEAL, slot.dish)),
  };
}

function buildIngredientItemEdits(target, fields) {
  // Another member can create the same id offline. The create then loses to their edits of that item.
  const createEdit = { ...buildCreateEdit(listItemDefinition, target, fields), isBaseline: true };
  if (fields.mealSlotIds.length === 1) return [createEdit];
  // If they added only the first meal, this total replaces its amount.
  const totalEdit = buildUpdateEdit(listItemDefinition, target, { qty: fields.qty, mealSlotIds: fields.mealSlotIds });
  return [createEdit, { ...totalEdit, expectedFields: { mealSlotIds: fields.mealSlotIds.slice(0, 1) } }];
}

/** `rows` come from planIngredientAdditions. */
export function addIngredientsToList(session, spaceId, rows) {
  const listId = SHOPPING_LIST_ID;
  const firstPosition = getAppendPosition(getListItems(session, { spaceId, listId }));

  function buildItemEdits({ item, id, text, qty, mealSlotIds }, index) {
    const fields = { qty, mealSlotIds: mealSlotIds.slice(-LIMITS.mealSlotsPerListItem) };
    if (item) return [buildUpdateEdit(listItemDefinition, item, { ...fields, checked: false })];
    const position = firstPosition + index * POSITION_SPACING;
    return buildIngredientItemEdits({ spaceId, id }, { ...fields, listId, text, position });
  }

  enqueueEdits(session, rows.flatMap(({ writes }) => writes).flatMap(buildItemEdits));
}

/** Returns the ids of the preview rows that the user has unticked on this device. An id belongs to one meal. */
export function getExcludedIngredientIds(session, spaceId) {
  return getDeviceValue(session, { spaceId, name: EXCLUDED_IDS_NAME }) ?? [];
}

export function setExcludedIngredientIds(session, spaceId, ids) {
  setDeviceValue(session, { spaceId, name: EXCLUDED_IDS_NAME }, ids.slice(-MAX_EXCLUDED_ID_COUNT));
}
