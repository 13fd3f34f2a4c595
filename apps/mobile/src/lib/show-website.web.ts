import type * as Phone from './show-website';

// expo-web-browser would open a small pop-up that keeps a handle on this window.
export const showWebsite: typeof Phone.showWebsite = (url) => {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
};
