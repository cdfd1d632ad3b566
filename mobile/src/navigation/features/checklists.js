import { checklistDefinition } from '@porchlight/common/collections';
import ChecklistListScreen from '../../screens/checklists/ChecklistListScreen.js';
import ChecklistScreen from '../../screens/checklists/ChecklistScreen.js';
import { canWriteDocument } from '../../store/documents.js';
import { defineFeature } from './defineFeature.js';

export const checklistsFeature = defineFeature({
  moduleId: 'checklists',
  iconName: 'list',
  tone: 'accent',
  routes: [
    { name: 'ChecklistList', path: 'checklists', getComponent: () => ChecklistListScreen, scope: 'space' },
    { name: 'Checklist', path: 'checklists/:checklistId', getComponent: () => ChecklistScreen, scope: 'space' },
  ],
  quickAddActions: [
    {
      labelKey: 'checklists.quickAdd',
      isAllowed: ({ membership }) => canWriteDocument(checklistDefinition, membership),
      onPress: ({ openRoute }) => openRoute('ChecklistList', { isAdding: true }),
    },
  ],
});
