import type { Page } from '@playwright/test';

/** Collects the `tel:` and `sms:` addresses that the page hands to the system, until it is reloaded. */
export const watchDialer = (page: Page) =>
  page.evaluateHandle(() => {
    const addresses: string[] = [];
    navigation.addEventListener('navigate', (event) => {
      if (!/^(tel|sms):/.test(event.destination.url)) return;
      event.preventDefault();
      addresses.push(decodeURIComponent(event.destination.url));
    });
    return addresses;
  });
