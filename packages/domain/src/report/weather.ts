import { z } from 'zod';
import { instantSchema, orNull } from '../common/scalars';
import { boundedText } from '../common/text';
import { LIMITS } from '../limits';

export const weatherSchema = z.object({
  observedAt: z.string(),
  description: z.string(),
  tempC: z.number(),
  rain1hMm: z.number().nullable(),
});
export type WeatherSnapshot = z.output<typeof weatherSchema>;

export const weatherInputSchema = z.object({
  observedAt: instantSchema,
  description: boundedText(LIMITS.nameMaxChars, 'name_too_long'),
  tempC: z.number(),
  rain1hMm: orNull(z.number().min(0)),
});
