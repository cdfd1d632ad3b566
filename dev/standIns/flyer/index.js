export function createFlyerServices() {
  return {};
}
