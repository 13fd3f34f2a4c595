import type * as Phone from './tabs';

const channel = new BroadcastChannel('landslide-field');

export const tabs: typeof Phone.tabs = {
  exclusively: async (name, work) => await navigator.locks.request(name, work),
  announce: (message) => channel.postMessage(message),
  listen(onMessage) {
    const listener = (event: MessageEvent<string>) => onMessage(event.data);
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
