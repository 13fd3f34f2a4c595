/** Keeps a phone's keyboard from correcting or capitalising a web address. */
export const ADDRESS_INPUT = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;
