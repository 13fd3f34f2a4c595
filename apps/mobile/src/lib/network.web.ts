import type * as Phone from './network';

const EVENTS = ['online', 'offline'];

export const network: typeof Phone.network = {
  isConnected: () => navigator.onLine,
  subscribe: (onChange) => {
    EVENTS.forEach((event) => window.addEventListener(event, onChange));
    return () => EVENTS.forEach((event) => window.removeEventListener(event, onChange));
  },
};
