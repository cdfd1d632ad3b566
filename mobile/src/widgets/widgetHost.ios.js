import { createWidget } from 'expo-widgets';
import { initializeSignedOutWidget } from '../tasks/widget/widgetTask.js';
import IosTodayWidget from './IosTodayWidget.js';
import { WIDGET_COLORS, WIDGET_NAME } from './widgetSettings.js';

/** A tap runs no app JavaScript on iOS. It is appended to pendingActions of the timeline entry that was showing. */
export function createWidgetHost() {
  const widget = createWidget(WIDGET_NAME, IosTodayWidget);
  return {
    readPendingActions: async () => (await widget.getTimeline()).flatMap(({ props }) => props.pendingActions),
    publishTimeline: (entries) =>
      widget.updateTimeline(
        entries.map(({ startsAt, model }) => ({
          date: new Date(startsAt),
          props: { ...model, colors: WIDGET_COLORS, pendingActions: [] },
        })),
      ),
  };
}

export function registerWidgetTask(runtime) {
  initializeSignedOutWidget(runtime).catch(runtime.services.crashReporter.reportError);
}
