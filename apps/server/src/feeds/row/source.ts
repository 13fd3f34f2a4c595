import type { AssessmentInput } from '@landslide/domain';
import type { ReportRow } from '../../reports/tables';

/** With the assessment, all that a feed may read of a report. Nothing here names a person. */
export const SOURCE_COLUMNS = [
  ...([
    'id',
    'event_id',
    'type',
    'kind',
    'other_text',
    'urgency',
    'status',
    'deleted',
    'stands_for_event',
  ] as const),
  ...(['site_lat', 'site_lng', 'lat', 'lng', 'accuracy_m', 'location_adjusted', 'place_name'] as const),
  ...(['area1_code', 'area1_name', 'area2_code', 'area2_name'] as const),
  ...(['description', 'people_affected', 'observations', 'photos', 'weather', 'rain'] as const),
  ...(['event_at', 'received_at', 'confirmed_at', 'changed_at', 'clock_doubtful', 'revision'] as const),
] satisfies (keyof ReportRow)[];

export interface FeedSource extends Pick<ReportRow, (typeof SOURCE_COLUMNS)[number]> {
  /** In a row that stands for an event, the loss figures are the event's. */
  assessment: Partial<AssessmentInput> | null;
}
