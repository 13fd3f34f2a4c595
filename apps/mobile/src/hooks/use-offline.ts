import { useSyncExternalStore } from 'react';
import { network } from '@/lib/network';
import { useSnapshot } from './use-snapshot';

const subscribe = (onChange: () => void) => network.subscribe(onChange);

/** True when the device has no network, or has one that does not reach the server. */
export function useOffline(): boolean {
  const connected = useSyncExternalStore(subscribe, () => network.isConnected());
  const unanswered = useSnapshot(({ link }) => link === 'offline');
  return !connected || unanswered;
}
