import { failsWith, latitudeSchema, longitudeSchema } from '@landslide/domain';
import { z } from 'zod';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/** With a point or a comma. Other text stays text, for the number's schema to refuse. */
export function readDecimal(value: unknown): unknown {
  const text = typeof value === 'string' ? value.trim() : '';
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : value;
}

/** An empty parameter is an absent one, as forms send them. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(
    (value) => (typeof value === 'string' && !value.trim() ? undefined : value),
    schema.optional(),
  );

export const latitudeParam = z.preprocess(readDecimal, latitudeSchema);
export const longitudeParam = z.preprocess(readDecimal, longitudeSchema);

const THOUSANDS_OR_DECIMALS = /^\s*[1-9]\d{0,2},\d{3}\s*$/;

export const amountParam = z.preprocess(
  (value, check) => {
    if (THOUSANDS_OR_DECIMALS.test(String(value))) check.addIssue('number_ambiguous');
    return readDecimal(value);
  },
  z.number(failsWith('amount_invalid')).min(0),
);

/** Separated by commas or repeated, in any letter case. */
export function choicesParam<const Choice extends string>(choices: readonly Choice[]) {
  const listSchema = z.array(z.enum(choices));
  return z.preprocess((value, check) => {
    const chosen = String(value)
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean);
    if (!listSchema.safeParse(chosen).success) check.addIssue(`Choose from ${choices.join(', ')}.`);
    return chosen;
  }, listSchema);
}

export const limitParam = (usual: number, most: number) =>
  optional(z.coerce.number('Give a whole number of 1 or more.').int().min(1))
    .transform((limit) => Math.min(limit ?? usual, most))
    .describe(`${usual} if absent, and taken as ${most} if greater`);
