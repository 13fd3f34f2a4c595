import { z } from 'zod';

const millimetres = z.number().nullable();

/** Modelled rain up to `eventAt`, added by the server. A total with an hour missing is null, never 0. */
export const rainSchema = z.object({
  last1hMm: millimetres,
  last24hMm: millimetres,
  last72hMm: millimetres,
  last168hMm: millimetres,
  /** NASA LHASA's antecedent rainfall index. */
  antecedentIndexMm: millimetres,
  /** Seven 24-hour totals; the first ends at the event. */
  dailyMm: z.array(millimetres),
  source: z.string(),
});
export type Rain = z.output<typeof rainSchema>;

const HOURS_A_DAY = 24;
const DAYS = 7;
export const RAIN_WINDOW_HOURS = DAYS * HOURS_A_DAY;

type Amount = number | null;

const sum = (amounts: readonly number[]) => amounts.reduce((total, amount) => total + amount, 0);
const rounded = (mm: number) => Math.round(mm * 1000) / 1000;
const allKnown = (amounts: readonly Amount[]): amounts is number[] => !amounts.includes(null);

/** LHASA weighs the rain of day t, counted back from 0, by 1 / (t + 1)². */
function antecedentIndex(dailyMm: readonly number[]): number {
  const weight = (day: number) => 1 / (day + 1) ** 2;
  return sum(dailyMm.map((mm, day) => mm * weight(day))) / sum(dailyMm.map((_, day) => weight(day)));
}

/** `hourlyMm` counts back from the last hour before the event. */
export function rainOf(hourlyMm: readonly Amount[], source: string): Rain {
  function total(hours: number, hoursBack = 0): Amount {
    const amounts = Array.from({ length: hours }, (_, hour) => hourlyMm[hoursBack + hour] ?? null);
    return allKnown(amounts) ? rounded(sum(amounts)) : null;
  }
  const dailyMm = Array.from({ length: DAYS }, (_, day) => total(HOURS_A_DAY, day * HOURS_A_DAY));
  return {
    last1hMm: total(1),
    last24hMm: total(HOURS_A_DAY),
    last72hMm: total(3 * HOURS_A_DAY),
    last168hMm: total(RAIN_WINDOW_HOURS),
    antecedentIndexMm: allKnown(dailyMm) ? rounded(antecedentIndex(dailyMm)) : null,
    dailyMm,
    source,
  };
}
