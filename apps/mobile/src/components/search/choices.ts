import type { FiledStatus, PhenomenonType, Position, ReportFilters, Urgency } from '@landslide/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

/** Whole days in the device's time zone, both included. */
export interface DayRange {
  first: Date;
  last: Date;
}

export interface ChosenArea {
  code: string;
  name: string;
}

/** The filters as the person set them. */
export interface Choices {
  text: string;
  type: PhenomenonType[];
  urgency: Urgency[];
  status: FiledStatus[];
  days: DayRange | null;
  km: number | null;
  area: ChosenArea | null;
}

export const NO_CHOICES: Choices = {
  text: '',
  type: [],
  urgency: [],
  status: [],
  days: null,
  km: null,
  area: null,
};

export const hasChoices = ({ text, type, urgency, status, days, km, area }: Choices) =>
  [text, type.length, urgency.length, status.length, days, km, area].some(Boolean);

export const instantsOf = ({ first, last }: DayRange) => ({
  from: startOfDay(first).toISOString(),
  to: endOfDay(last).toISOString(),
});

/** Without a position, the distance is left out. */
export function filtersOf({ text, days, km, area, ...lists }: Choices, here: Position | null): ReportFilters {
  return {
    ...lists,
    ...(days && instantsOf(days)),
    q: text.trim(),
    area: area?.code,
    near: km && here ? { lat: here.lat, lng: here.lng, km } : undefined,
  };
}
