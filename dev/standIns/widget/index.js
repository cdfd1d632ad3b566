import { createStore } from 'zustand/vanilla';
import WidgetPreview from './WidgetPreview.js';

const PREVIEW_PATH = '/widget';

export function createWidgetServices() {
  const modelStore = createStore(() => ({ model: null }));
  return {
    widgetHost: {
      modelStore,
      readPendingActions: async () => [],
      publishTimeline: ([{ model }]) => modelStore.setState({ model }),
    },
  };
}

/** At PREVIEW_PATH the preview replaces the app, so that none of its screens is mounted, as on a home screen. */
export function addWidgetPreview(App, runtime) {
  if (location.pathname !== PREVIEW_PATH) return App;
  return function HomeScreen() {
    return <WidgetPreview runtime={runtime} />;
  };
}
