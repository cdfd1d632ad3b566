export function createLocationServices() {
  return {};
}

export function registerLocationTask() {}
