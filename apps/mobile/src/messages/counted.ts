/** An English count with its noun. Hermes has no `Intl.PluralRules`, and Vietnamese needs none. */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
