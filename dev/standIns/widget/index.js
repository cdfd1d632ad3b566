export function createWidgetServices() {
  return {};
}

export function addWidgetPreview(App) {
  return App;
}
