import type { z } from 'zod';

/** Null unless the text is JSON of that shape. Empty text stands for undefined. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): { value: Value } | null {
  try {
    return { value: schema.parse(text === '' ? undefined : JSON.parse(text)) };
  } catch {
    return null;
  }
}
