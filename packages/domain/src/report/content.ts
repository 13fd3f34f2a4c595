import { z } from 'zod';
import { failsWith, type Problem } from '../common/problems';
import { countSchema, instantSchema, latitudeSchema, longitudeSchema, orNull } from '../common/scalars';
import { boundedText, cleanText, countChars, optionalNameSchema, optionalText } from '../common/text';
import { LIMITS, NO_ACCURACY } from '../limits';
import { PHENOMENON_TYPES, URGENCIES, type PhenomenonType } from './kinds';

const observationText = z.string().overwrite(cleanText);

/** Question key to answer key or keys. Unknown keys are kept, so a newer phone is never refused. */
export const observationsSchema = z
  .record(observationText, z.union([observationText, z.array(observationText)]))
  .refine(
    (observations) =>
      Object.keys(observations).length <= LIMITS.observationMaxKeys &&
      JSON.stringify(observations).length <= LIMITS.observationMaxChars,
    failsWith('observations_too_large'),
  );
export type Observations = z.output<typeof observationsSchema>;

/** The rule for each field that an owner can edit, shared by the form and the server. */
export const contentFields = {
  type: z.enum(PHENOMENON_TYPES, failsWith('type_required')),
  otherText: optionalText(LIMITS.otherTextMaxChars, 'other_text_length'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z
    .number(failsWith('accuracy_invalid'))
    .refine((metres) => metres >= 0 || metres === NO_ACCURACY, failsWith('accuracy_invalid')),
  locationAdjusted: z
    .boolean()
    .nullish()
    .transform((adjusted) => adjusted ?? false),
  placeName: optionalNameSchema,
  eventAt: instantSchema,
  urgency: z.enum(URGENCIES, failsWith('urgency_required')),
  description: boundedText(
    LIMITS.descriptionMaxChars,
    'description_too_long',
    'description_too_short',
  ).refine((text) => countChars(text) >= LIMITS.descriptionMinChars, failsWith('description_too_short')),
  peopleAffected: orNull(countSchema),
  observations: observationsSchema,
};

export function namesItsSign(report: { type: PhenomenonType | null; otherText: string | null }): boolean {
  return (
    report.type !== 'other_instability' || countChars(report.otherText ?? '') >= LIMITS.otherTextMinChars
  );
}

export const UNNAMED_SIGN = { path: ['otherText'], ...failsWith('other_text_length') };

export const reportContentSchema = z.object(contentFields).refine(namesItsSign, UNNAMED_SIGN);
export type ReportContent = z.output<typeof reportContentSchema>;

/** `filedAtMs` is the device's time at Submit, which the server reads from `updatedAt`. */
export function eventTimeProblem(eventAt: string, filedAtMs: number): Problem | null {
  const aheadMs = Date.parse(eventAt) - filedAtMs;
  if (aheadMs > LIMITS.eventFutureMs) return 'event_in_future';
  if (-aheadMs > LIMITS.eventPastMs) return 'event_too_old';
  return null;
}

export const hasLowAccuracy = (accuracyM: number) => accuracyM > LIMITS.goodAccuracyM;

/** Picks the owner's fields out of anything that carries them. */
export function contentOf(report: ReportContent): ReportContent {
  return {
    type: report.type,
    otherText: report.otherText,
    lat: report.lat,
    lng: report.lng,
    accuracyM: report.accuracyM,
    locationAdjusted: report.locationAdjusted,
    placeName: report.placeName,
    eventAt: report.eventAt,
    urgency: report.urgency,
    description: report.description,
    peopleAffected: report.peopleAffected,
    observations: report.observations,
  };
}

function fingerprint(report: ReportContent): string {
  // PostgreSQL reorders the keys of stored JSON.
  const observations = Object.entries(report.observations).sort(([a], [b]) => (a < b ? -1 : 1));
  return JSON.stringify({ ...contentOf(report), observations });
}

export const hasSameContent = (a: ReportContent, b: ReportContent) => fingerprint(a) === fingerprint(b);
