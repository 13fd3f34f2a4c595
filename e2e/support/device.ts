import type { BrowserContextOptions } from '@playwright/test';

export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1280, height: 800 };

/** A slope above Sa Pa. */
export const SITE = { latitude: 22.3364, longitude: 103.8438, accuracy: 8 };

export const DEVICE = {
  viewport: PHONE,
  locale: 'en-GB',
  timezoneId: 'Asia/Ho_Chi_Minh',
  geolocation: SITE,
  permissions: ['geolocation', 'camera'],
  reducedMotion: 'reduce',
  // Keeping a copy of the whole app is slow, so only tests that reload offline allow it.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

export const CHROMIUM_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--deny-permission-prompts',
  '--enable-unsafe-swiftshader',
  // Whatever a page asks for, nothing leaves this machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];
