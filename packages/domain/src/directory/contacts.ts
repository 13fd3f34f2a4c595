import { z } from 'zod';
import { failsWith } from '../common/problems';
import { orNull } from '../common/scalars';
import { nameSchema, optionalNameSchema } from '../common/text';

export const CONTACT_CATEGORIES = ['rescue', 'medical', 'authority', 'other'] as const;
export type ContactCategory = (typeof CONTACT_CATEGORIES)[number];

const PHONE_MAX_CHARS = 40;
const SORT_ORDER_MAX = 1_000_000;

/** Drops the spaces, dots, dashes and brackets that people write numbers with. */
export const dialable = (phone: string) => phone.replace(/[\s().\u2010-\u2015-]/g, '');

export const contactInputSchema = z.object({
  name: nameSchema,
  category: z.enum(CONTACT_CATEGORIES),
  phone: z
    .string(failsWith('phone_invalid'))
    .trim()
    .max(PHONE_MAX_CHARS)
    .refine((phone) => /^\+?\d{2,}$/.test(dialable(phone)), failsWith('phone_invalid')),
  area: optionalNameSchema,
  sortOrder: orNull(z.int().min(-SORT_ORDER_MAX).max(SORT_ORDER_MAX)).transform((order) => order ?? 0),
});
export type ContactInput = z.output<typeof contactInputSchema>;

export const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(CONTACT_CATEGORIES),
  phone: z.string(),
  area: z.string().nullable(),
  sortOrder: z.int(),
  updatedAt: z.string(),
});
export type EmergencyContact = z.output<typeof contactSchema>;
