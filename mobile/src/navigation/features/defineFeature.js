/**
 * Describes what a feature adds to the app's navigation and shared screens.
 * - id, and for a switchable module: moduleId, iconName and tone. Its first route opens from its tile.
 *   A second feature of the same module has its own id and no tile.
 * - routes: `{ name, path, getComponent, scope, isAllowed?(spaceContext) }`. The scope is 'space' (a stack screen under
 *   `spaces/:spaceId/`), 'tab' (the same in the tab bar, with labelKey and iconName), 'user' or 'signedOut'. With inline
 *   requires, a screen's module is not evaluated until getComponent is called.
 * - quickAddActions: `{ labelKey, isAllowed?(spaceContext), onPress({ openSheet, openRoute }) }`.
 * - slots: components by FeatureSlot name. In a space: spaceHomeHeader, spaceHomeTop, spaceHome, spaceMenu,
 *   spaceSettings and calendarMenu. Outside one: spaceList, spaceListHeader, myDay, settings and settingsFooter. The
 *   slot navigator is mounted beside the signed-in screens, for a component that navigates and renders nothing.
 * - useBadgeCount(spaceId): a hook for the count on its tab and tile, and on the space's card in Space list.
 */
export function defineFeature(options) {
  return { id: options.moduleId, routes: [], quickAddActions: [], slots: {}, useBadgeCount: () => 0, ...options };
}
