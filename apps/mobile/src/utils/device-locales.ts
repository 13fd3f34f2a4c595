import { getLocales } from 'expo-localization';

/** Most preferred first, such as `en-GB`. */
export const deviceLocales = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);
