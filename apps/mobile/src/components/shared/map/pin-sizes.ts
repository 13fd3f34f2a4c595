import type { Urgency } from '@landslide/domain';

/** Urgency shows in size as well as in colour. */
export const PIN_RADIUS_PT: Record<Urgency, number> = { low: 6, medium: 8, high: 10, critical: 12 };
export const PIN_EDGE_PT = 1.5;
