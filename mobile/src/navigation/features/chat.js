import { GENERAL_THREAD_ID } from '@porchlight/common/chat';
import PhotoViewerScreen from '../../screens/chat/PhotoViewerScreen.js';
import ThreadListScreen from '../../screens/chat/ThreadListScreen.js';
import ThreadScreen from '../../screens/chat/ThreadScreen.js';
import { useUnreadCount } from '../../screens/chat/useUnreadCount.js';
import { defineFeature } from './defineFeature.js';

export const chatFeature = defineFeature({
  moduleId: 'chat',
  iconName: 'chatbubbles',
  tone: 'blue',
  routes: [
    {
      name: 'ThreadList',
      path: 'chat',
      getComponent: () => ThreadListScreen,
      scope: 'tab',
      labelKey: 'module.chat',
      iconName: 'chatbubbles',
    },
    { name: 'Thread', path: 'threads/:threadId', getComponent: () => ThreadScreen, scope: 'space' },
    { name: 'PhotoViewer', path: 'photos/:messageId/:photoId', getComponent: () => PhotoViewerScreen, scope: 'space' },
  ],
  quickAddActions: [
    {
      labelKey: 'chat.quickAdd',
      onPress: ({ openRoute }) => openRoute('Thread', { threadId: GENERAL_THREAD_ID, isComposing: true }),
    },
  ],
  useBadgeCount: useUnreadCount,
});
