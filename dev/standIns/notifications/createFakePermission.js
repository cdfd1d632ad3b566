/** A system permission. A request is granted unless `permission` is 'blocked'. Spread the result into a stand-in. */
export function createFakePermission(permission = 'granted') {
  return {
    permission,
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      if (this.permission === 'requestable') this.permission = 'granted';
      return this.permission;
    },
  };
}
