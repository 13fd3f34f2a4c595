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
