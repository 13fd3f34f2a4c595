import { HOUR_MS } from '@landslide/domain';
import { z } from 'zod';

const MM_PER_UNIT = { mm: 1, inch: 25.4 };

/** Seconds since 1970, or a local time that carries no offset of its own. */
const timeSchema = z.union([z.number(), z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/)]);

const rawSchema = z.object({
  utc_offset_seconds: z.number().default(0),
  current_units: z.object({ temperature_2m: z.enum(['°C', '°F']).optional() }).optional(),
  current: z
    .object({ time: timeSchema, temperature_2m: z.number().nullish(), weather_code: z.number().nullish() })
    .optional(),
  hourly_units: z.object({ precipitation: z.enum(['mm', 'inch']).optional() }).optional(),
  hourly: z.object({ time: z.array(timeSchema), precipitation: z.array(z.number().min(0).nullable()) }),
});

export interface Readings {
  current: { atMs: number; tempC: number | null; wmoCode: number | null } | null;
  /** Each hour's rain, under the time at which the hour ends. Some lie in the future. */
  hours: { endMs: number; mm: number | null }[];
}

/** Reads an Open-Meteo reply into UTC, millimetres and Celsius, whatever units it came in. */
export function readReply(body: unknown): Readings {
  const { current, hourly, ...about } = rawSchema.parse(body);
  const toMs = (time: z.output<typeof timeSchema>) =>
    typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - about.utc_offset_seconds * 1000;
  const toCelsius = (degrees: number) =>
    about.current_units?.temperature_2m === '°F' ? ((degrees - 32) * 5) / 9 : degrees;
  const mmPerUnit = MM_PER_UNIT[about.hourly_units?.precipitation ?? 'mm'];

  return {
    current: current
      ? {
          atMs: toMs(current.time),
          tempC: current.temperature_2m == null ? null : toCelsius(current.temperature_2m),
          wmoCode: current.weather_code ?? null,
        }
      : null,
    hours: hourly.time.map((time, index) => {
      const amount = hourly.precipitation[index] ?? null;
      return { endMs: toMs(time), mm: amount === null ? null : amount * mmPerUnit };
    }),
  };
}

/** The rain of the `count` hours that ended by `untilMs`, latest first. An hour that is not there is null. */
export function hoursBefore({ hours }: Readings, untilMs: number, count: number): (number | null)[] {
  const byHoursBack = new Map(hours.map(({ endMs, mm }) => [Math.floor((untilMs - endMs) / HOUR_MS), mm]));
  return Array.from({ length: count }, (_, hoursBack) => byHoursBack.get(hoursBack) ?? null);
}
