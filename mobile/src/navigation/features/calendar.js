import { eventDefinition } from '@porchlight/common/collections';
import CalendarScreen from '../../screens/calendar/CalendarScreen.js';
import EventFormSheet from '../../screens/calendar/EventFormSheet.js';
import MyDaySection from '../../screens/calendar/MyDaySection.js';
import TodaysEventsSection from '../../screens/calendar/TodaysEventsSection.js';
import { canWriteDocument } from '../../store/documents.js';
import { defineFeature } from './defineFeature.js';

export const calendarFeature = defineFeature({
  moduleId: 'calendar',
  iconName: 'calendar',
  tone: 'accent',
  routes: [
    {
      name: 'Calendar',
      path: 'calendar',
      getComponent: () => CalendarScreen,
      scope: 'tab',
      labelKey: 'calendar.title',
      iconName: 'calendar',
    },
  ],
  quickAddActions: [
    {
      labelKey: 'calendar.quickAdd',
      isAllowed: ({ membership }) => canWriteDocument(eventDefinition, membership),
      onPress: ({ openSheet }) => openSheet(EventFormSheet),
    },
  ],
  slots: { spaceHome: TodaysEventsSection, spaceList: MyDaySection },
});
