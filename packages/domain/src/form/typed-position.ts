import type { Position } from '../common/distance';
import type { Problem } from '../common/problems';
import { latitudeSchema, longitudeSchema } from '../common/scalars';
import { plainCoordinates, readAngle, type Angle, type Axis } from './typed-angle';

export type PositionReading = { position: Position } | { problems: Partial<Record<Axis, Problem>> };

/** Twice the longest way to write a pair. */
const TYPED_MAX_CHARS = 80;

const RANGES = {
  lat: { schema: latitudeSchema, problem: 'latitude_range' },
  lng: { schema: longitudeSchema, problem: 'longitude_range' },
} as const;

/** Both coordinates in one field, provided that the text can be cut in only one way. */
function readPair(text: string): Record<Axis, Angle> | null {
  if (text.length > TYPED_MAX_CHARS || readAngle(text)) return null;
  const [pair, ...otherPairs] = [...text.matchAll(/ ?[,;/] ?| /g)].flatMap(({ index, 0: separator }) => {
    const first = readAngle(text.slice(0, index));
    const second = readAngle(text.slice(index + separator.length));
    if (!first || !second) return [];
    return [
      first.axis === 'lng' || second.axis === 'lat'
        ? { lat: second, lng: first }
        : { lat: first, lng: second },
    ];
  });
  return pair && otherPairs.length === 0 ? pair : null;
}

/** Beside a filled field, "22, 33" is more likely a slip for 22,33 than a pair. */
function pastedPair(text: string, otherText: string): Record<Axis, Angle> | null {
  const pair = readPair(text);
  return pair && otherText !== '' && Number.isInteger(pair.lat.degrees) ? null : pair;
}

function checkAngle(axis: Axis, angle: Angle | null): number | Problem {
  if (!angle) return 'coordinate_unreadable';
  const { schema, problem } = RANGES[axis];
  return (angle.axis ?? axis) === axis && schema.safeParse(angle.degrees).success ? angle.degrees : problem;
}

function checkField(axis: Axis, text: string): number | Problem {
  if (text === '') return 'position_incomplete';
  return checkAngle(axis, text.length > TYPED_MAX_CHARS ? null : readAngle(text));
}

/** Reads the two coordinate fields. A pair pasted into either one stands for both. */
export function readPosition(typedLat: string, typedLng: string): PositionReading {
  const latText = plainCoordinates(typedLat);
  const lngText = plainCoordinates(typedLng);
  const pair = pastedPair(latText, lngText) ?? pastedPair(lngText, latText);
  const lat = pair ? checkAngle('lat', pair.lat) : checkField('lat', latText);
  const lng = pair ? checkAngle('lng', pair.lng) : checkField('lng', lngText);

  if (typeof lat === 'number' && typeof lng === 'number') return { position: { lat, lng } };
  return { problems: { ...(typeof lat === 'string' && { lat }), ...(typeof lng === 'string' && { lng }) } };
}
