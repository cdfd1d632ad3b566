import { listItemDefinition } from '@porchlight/common/collections';
import ShoppingListScreen from '../../screens/shopping/ShoppingListScreen.js';
import { canWriteDocument } from '../../store/documents.js';
import { defineFeature } from './defineFeature.js';

export const shoppingFeature = defineFeature({
  moduleId: 'shopping',
  iconName: 'cart',
  tone: 'success',
  routes: [{ name: 'ShoppingList', path: 'shopping', getComponent: () => ShoppingListScreen, scope: 'space' }],
  quickAddActions: [
    {
      labelKey: 'shopping.quickAdd',
      isAllowed: ({ membership }) => canWriteDocument(listItemDefinition, membership),
      onPress: ({ openRoute }) => openRoute('ShoppingList', { isAdding: true }),
    },
  ],
});
