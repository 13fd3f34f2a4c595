import {
  FILED_STATUSES,
  NO_ACCURACY,
  PHENOMENON_KINDS,
  PHENOMENON_TYPES,
  photoPath,
  URGENCIES,
} from '@landslide/domain';
import { ANSWER_COLUMNS } from './answer-columns';
import { columnsOf, localDay, type Column, type Publisher } from './column';
import { lossColumns } from './loss-columns';
import type { FeedSource } from './source';

const { text, integer, number, boolean, time, date } = columnsOf<FeedSource>();

const oneOf = (words: readonly string[]) => `One of ${words.map((word) => `\`${word}\``).join(', ')}.`;

export function positionSource(row: FeedSource): 'verifier' | 'pin' | 'gps' {
  if (row.assessment?.lat != null) return 'verifier';
  return row.location_adjusted || row.accuracy_m === NO_ACCURACY ? 'pin' : 'gps';
}

const arrivedPhotos = (row: FeedSource) => row.photos.filter(({ key }) => key !== null);

export const photoUrls = (row: FeedSource, { origin }: Publisher) =>
  arrivedPhotos(row).map(({ id }) => origin + photoPath(row.id, id));

/** The flat row that every outlet shares, under the manual's headings. */
export const REPORT_COLUMN_GROUPS: Record<string, Column<FeedSource>[]> = {
  'What and when': [
    text('id', "The report's UUID.", (row) => row.id),
    text('eventId', 'Shared by all reports of one event. Count events by it.', (row) => row.event_id),
    text(
      'type',
      `The verifier's type if there is one, and otherwise the reporter's. ${oneOf(PHENOMENON_TYPES)}`,
      (row) => row.assessment?.type ?? row.type,
    ),
    text(
      'kind',
      `Follows from the type, the answers and the verifier's findings. ${oneOf(PHENOMENON_KINDS)} The first two are landslides.`,
      (row) => row.kind,
    ),
    text('urgency', `The reporter's choice. ${oneOf(URGENCIES)}`, (row) => row.urgency),
    text('status', `${oneOf(FILED_STATUSES)} A queued report still awaits photos.`, (row) => row.status),
    boolean(
      'confirmed',
      'A manager verified it. Resolving alone does not confirm.',
      (row) => !!row.confirmed_at,
    ),
    boolean(
      'standsForEvent',
      'True for exactly one confirmed report of each event that has any.',
      (row) => row.stands_for_event,
    ),
    boolean('deleted', 'The reporter withdrew it.', (row) => row.deleted),
    time('eventAt', 'When it happened, by the reporter.', (row) => row.event_at),
    date('eventDate', "The day of `eventAt` in the server's `TIME_ZONE`.", (row, publisher) =>
      localDay(row.event_at, publisher),
    ),
  ],
  Where: [
    number(
      'lat',
      "Degrees north, WGS 84: the verifier's position if there is one, and otherwise the reporter's.",
      (row) => row.site_lat,
    ),
    number('lng', 'Degrees east, WGS 84, from the same source.', (row) => row.site_lng),
    text(
      'positionSource',
      'Where `lat` and `lng` come from: `gps`, a `pin` that the reporter placed, or the `verifier`.',
      positionSource,
    ),
    text('placeName', "The reporter's name for the place.", (row) => row.place_name),
    text(
      'area1Code',
      'The code of the level 1 area, a province, with any leading zeros.',
      (row) => row.area1_code,
    ),
    text('area1Name', 'Its name. Names repeat, so join on the code.', (row) => row.area1_name),
    text('area2Code', 'The code of the level 2 area, a commune.', (row) => row.area2_code),
    text('area2Name', 'Its name.', (row) => row.area2_name),
  ],
  "The reporter's words": [
    text('description', 'As written, in any language.', (row) => row.description),
    text('otherText', 'The name of the sign, for `other_instability`.', (row) => row.other_text),
    integer(
      'peopleAffected',
      "The reporter's estimate, which nobody has checked.",
      (row) => row.people_affected,
    ),
    text('reportedType', 'The type that the reporter chose.', (row) => row.type),
    number('reportedLat', "The reporter's latitude, in degrees, WGS 84.", (row) => row.lat),
    number('reportedLng', "The reporter's longitude, in degrees, WGS 84.", (row) => row.lng),
    number('accuracyM', "The radius of the phone's GPS fix, in metres. Null without a fix.", (row) =>
      row.accuracy_m === NO_ACCURACY ? null : row.accuracy_m,
    ),
    boolean('locationAdjusted', 'The reporter moved the pin.', (row) => row.location_adjusted),
  ],
  "The verifier's findings": [
    boolean('groundFailed', 'Whether the ground really failed.', (row) => row.assessment?.groundFailed),
    ...lossColumns<FeedSource>((row) => row.assessment),
  ],
  'Rain and weather': [
    number('rain1hMm', 'Modelled rain in the hour up to `eventAt`, in mm.', (row) => row.rain?.last1hMm),
    number('rain24hMm', 'The same for 24 hours, in mm.', (row) => row.rain?.last24hMm),
    number('rain72hMm', 'The same for 72 hours, in mm.', (row) => row.rain?.last72hMm),
    number('rain168hMm', 'The same for 7 days, in mm.', (row) => row.rain?.last168hMm),
    number(
      'rainIndexMm',
      "NASA LHASA's antecedent rainfall index over those 7 days, in mm.",
      (row) => row.rain?.antecedentIndexMm,
    ),
    text('rainSource', 'The credit that must go with the rain figures.', (row) => row.rain?.source),
    time('weatherAt', 'The time of the weather taken at submit.', (row) => row.weather?.observedAt),
    text('weatherDescription', 'That weather in words.', (row) => row.weather?.description),
    number('weatherTempC', 'Its air temperature, in °C.', (row) => row.weather?.tempC),
    number('weatherRain1hMm', 'Its rain in the last hour, in mm.', (row) => row.weather?.rain1hMm),
  ],
  'Photos and record keeping': [
    integer('photoCount', 'Photos that have arrived.', (row) => arrivedPhotos(row).length),
    text(
      'photoUrls',
      "Their addresses, separated by spaces. They open with a manager's token or a key made with `photos`.",
      (row, publisher) => photoUrls(row, publisher).join(' ') || null,
    ),
    time('receivedAt', 'When the report first reached the server.', (row) => row.received_at),
    time('confirmedAt', 'When a manager verified it.', (row) => row.confirmed_at),
    time('changedAt', 'When anything in it last changed on the server.', (row) => row.changed_at),
    boolean(
      'clockDoubtful',
      "The phone's clock looked wrong, so `eventAt` may be.",
      (row) => row.clock_doubtful,
    ),
    integer(
      'revision',
      'Rises with every change. Of two rows with one `id`, keep the higher.',
      (row) => row.revision,
    ),
  ],
  "The reporter's answers": ANSWER_COLUMNS,
};

export const REPORT_COLUMNS = Object.values(REPORT_COLUMN_GROUPS).flat();
