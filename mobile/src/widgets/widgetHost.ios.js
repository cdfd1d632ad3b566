import { dequal } from 'dequal';
import { createWidget } from 'expo-widgets';
import { omitActions } from '../tasks/widget/widgetActions.js';
import { initializeSignedOutWidget } from '../tasks/widget/widgetTask.js';
import IosTodayWidget from './IosTodayWidget.js';
import { WIDGET_COLORS, WIDGET_NAME } from './widgetSettings.js';

const MAX_PAST_ENTRY_COUNT = 7;

const getPendingActions = (timeline) => timeline.flatMap(({ props }) => props.pendingActions);

function buildEntry({ startsAt, model }) {
  return { date: new Date(startsAt), props: { ...model, colors: WIDGET_COLORS, pendingActions: [] } };
}

/** A tap runs no app JavaScript on iOS. It is appended to pendingActions of the timeline entry that was showing. */
export function createWidgetHost({ lifecycle }) {
  const widget = createWidget(WIDGET_NAME, IosTodayWidget);

  /** The library has no compare-and-set, so nothing else is awaited between this read and this write. */
  async function replaceTimeline([firstEntry, ...laterEntries], queuedActions) {
    const pendingActions = omitActions(getPendingActions(await widget.getTimeline()), queuedActions);
    widget.updateTimeline([{ ...firstEntry, props: { ...firstEntry.props, pendingActions } }, ...laterEntries]);
  }

  async function publishTimeline(entries, queuedActions) {
    const [currentEntry, ...futureEntries] = entries.map(buildEntry);
    const storedTimeline = await widget.getTimeline();
    // A button addresses its entry by index, and iOS can defer a redraw that is requested from the background. The
    // entries that have started therefore keep their indexes, so that a tap on the old drawing still finds its row.
    const startedEntries = storedTimeline
      .filter(({ date }) => date <= currentEntry.date)
      .map(({ date }) => ({ date, props: currentEntry.props }));
    const keepsIndexes =
      startedEntries.length > 0 && startedEntries.length - 1 <= (lifecycle.isActive() ? 0 : MAX_PAST_ENTRY_COUNT);
    const timeline = [...(keepsIndexes ? startedEntries : [currentEntry]), ...futureEntries];
    if (!dequal(timeline, storedTimeline)) await replaceTimeline(timeline, queuedActions);
  }

  return { readPendingActions: async () => getPendingActions(await widget.getTimeline()), publishTimeline };
}

export function registerWidgetTask(runtime) {
  initializeSignedOutWidget(runtime).catch(runtime.services.crashReporter.reportError);
}
