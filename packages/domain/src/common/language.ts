export const LANGUAGES = ['en', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language, so that a missing translation fails the type check. */
export type Localized = Readonly<Record<Language, string>>;
