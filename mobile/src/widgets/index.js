export function createWidgetServices() {
  return {};
}

export function registerWidgetTask() {}
