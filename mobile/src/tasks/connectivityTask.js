/** Reconnects at once when the network or the app comes back. */
export const connectivityTask = {
  start({ services, sync }) {
    const stopFunctions = [
      services.lifecycle.onNetworkChange((isConnected) => (isConnected ? sync.reconnect() : sync.markOffline())),
      services.lifecycle.onActiveChange((isActive) => isActive && sync.reconnect()),
    ];
    return () => stopFunctions.forEach((stopListening) => stopListening());
  },
};
