// Small values that stay on this device, such as drafts and switches. A key is `{ spaceId?, name }`. A space's values
// are erased when the user loses access to it, and all values at sign-out.

const USER_SCOPE = '_user';

export function selectDeviceValue(state, { spaceId = USER_SCOPE, name }) {
  return state[spaceId]?.[name];
}

export function getDeviceValue({ deviceStore }, key) {
  return selectDeviceValue(deviceStore.getState(), key);
}

/** A value of undefined removes the key. */
export function setDeviceValue({ deviceStore }, { spaceId = USER_SCOPE, name }, value) {
  return deviceStore.setState((state) => ({ [spaceId]: { ...state[spaceId], [name]: value } }));
}

export function eraseDeviceValues({ deviceStore }, spaceId) {
  return deviceStore.setState({ [spaceId]: undefined });
}
