import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { handleWidgetEvent } from '../tasks/widget/widgetActions.js';
import AndroidTodayWidget from './AndroidTodayWidget.js';
import { TICK_CLICK_ACTION, WIDGET_COLORS, WIDGET_NAME } from './widgetSettings.js';

function renderBothThemes(model) {
  return {
    light: <AndroidTodayWidget model={model} colors={WIDGET_COLORS.light} />,
    dark: <AndroidTodayWidget model={model} colors={WIDGET_COLORS.dark} />,
  };
}

/** Android runs the app's JavaScript for each tap and periodic update, so it stores no taps and no future entries. */
export function createWidgetHost() {
  return {
    readPendingActions: async () => [],
    publishTimeline: ([{ model }]) =>
      requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderBothThemes(model) }),
  };
}

export function registerWidgetTask(runtime) {
  registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    await handleWidgetEvent(runtime, {
      action: clickAction === TICK_CLICK_ACTION ? clickActionData : null,
      renderModel: (model) => renderWidget(renderBothThemes(model)),
    }).catch(runtime.services.crashReporter.reportError);
  });
}
