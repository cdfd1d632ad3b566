// Without an extension, Metro resolves widgetHost.ios.js for iOS and widgetHost.js for Android.
import { createWidgetHost, registerWidgetTask } from './widgetHost';

export { registerWidgetTask };

export function createWidgetServices(baseServices) {
  return { widgetHost: createWidgetHost(baseServices) };
}
