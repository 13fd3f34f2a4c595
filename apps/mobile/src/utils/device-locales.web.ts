import type * as Phone from './device-locales';

export const deviceLocales: typeof Phone.deviceLocales = () => navigator.languages;
