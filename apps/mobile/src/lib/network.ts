import NetInfo from '@react-native-community/netinfo';

// Its probe would call Google. Whether our own server answers is something that syncing finds out.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set<() => void>();
let connected = true;
let lastSeen = '';

NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
  // Android also reports every change in signal strength, which must not cancel a retry's wait.
  const seen = [type, isConnected, isInternetReachable].join();
  if (seen === lastSeen) return;
  lastSeen = seen;
  connected = isConnected !== false;
  listeners.forEach((listener) => listener());
});

/** What the system says about the network: a hint, never a reason not to try. */
export const network = {
  isConnected: () => connected,
  subscribe: (onChange: () => void): (() => void) => {
    listeners.add(onChange);
    return () => listeners.delete(onChange);
  },
};
