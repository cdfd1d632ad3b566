import { mealSlotDefinition } from '@porchlight/common/collections';
import MealPlanScreen from '../../screens/meals/MealPlanScreen.js';
import TonightsDinner from '../../screens/meals/TonightsDinner.js';
import { canWriteDocument } from '../../store/documents.js';
import { defineFeature } from './defineFeature.js';

export const mealsFeature = defineFeature({
  moduleId: 'meals',
  iconName: 'restaurant',
  tone: 'warning',
  routes: [{ name: 'MealPlan', path: 'meals', getComponent: () => MealPlanScreen, scope: 'space' }],
  quickAddActions: [
    {
      labelKey: 'meals.meal',
      isAllowed: ({ membership }) => canWriteDocument(mealSlotDefinition, membership),
      onPress: ({ openRoute }) => openRoute('MealPlan', { isAdding: true }),
    },
  ],
  slots: { spaceHome: TonightsDinner },
});
