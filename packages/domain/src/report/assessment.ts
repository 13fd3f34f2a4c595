import { z } from 'zod';
import type { Position } from '../common/distance';
import { failsWith } from '../common/problems';
import { countSchema, idSchema, latitudeSchema, longitudeSchema, orNull } from '../common/scalars';
import { PHENOMENON_TYPES } from './kinds';

export const LOSS_COUNTS = [
  'dead',
  'missing',
  'injured',
  'evacuated',
  'housesDestroyed',
  'housesDamaged',
] as const;
export const LOSS_AMOUNTS = ['roadM', 'hectares'] as const;
export const LOSS_FIGURES = [...LOSS_COUNTS, ...LOSS_AMOUNTS] as const;
export type LossFigure = (typeof LOSS_FIGURES)[number];
export type Losses = Record<LossFigure, number | null>;

const AMOUNT_MAX = 10_000_000;
const amountSchema = z.number(failsWith('amount_invalid')).min(0).max(AMOUNT_MAX);

function each<const Key extends string, Schema>(keys: readonly Key[], schema: Schema) {
  return Object.fromEntries(keys.map((key) => [key, schema])) as Record<Key, Schema>;
}

/** A verifier's findings, kept beside the reporter's words. Unknown is null, never 0. */
export const assessmentInputSchema = z
  .object({
    groundFailed: orNull(z.boolean()),
    type: orNull(z.enum(PHENOMENON_TYPES)),
    lat: orNull(latitudeSchema),
    lng: orNull(longitudeSchema),
    /** Another report of the same event. */
    sameAs: orNull(idSchema),
    ...each(LOSS_COUNTS, orNull(countSchema)),
    ...each(LOSS_AMOUNTS, orNull(amountSchema)),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    ...failsWith('position_incomplete'),
  });
export type AssessmentInput = z.output<typeof assessmentInputSchema>;

export const assessmentSchema = z.object({
  groundFailed: z.boolean().nullable(),
  type: z.enum(PHENOMENON_TYPES).nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  sameAs: z.string().nullable(),
  ...each(LOSS_FIGURES, z.number().nullable()),
  byUserId: z.string(),
  at: z.string(),
});
export type Assessment = z.output<typeof assessmentSchema>;

/** Newest first. `byName` is null when the account has been deleted. */
export const assessmentHistorySchema = z.object({
  assessments: z.array(assessmentSchema.extend({ byName: z.string().nullable() })),
});
export type AssessmentHistory = z.output<typeof assessmentHistorySchema>;

/** Where it happened: the verifier's position if there is one, and otherwise the reporter's. */
export function siteOf(reported: Position, assessment?: Pick<Assessment, 'lat' | 'lng'> | null): Position {
  return { lat: assessment?.lat ?? reported.lat, lng: assessment?.lng ?? reported.lng };
}
