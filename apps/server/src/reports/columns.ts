import {
  classify,
  searchTextOf,
  siteOf,
  type Assessment,
  type ReportArea,
  type ReportContent,
} from '@landslide/domain';
import type { AreaLocator } from '../areas/locator';
import type { ReportRow, StoredVersion } from './tables';

export const versionOf = (row: ReportRow): StoredVersion => ({
  type: row.type,
  otherText: row.other_text,
  lat: row.lat,
  lng: row.lng,
  accuracyM: row.accuracy_m,
  locationAdjusted: row.location_adjusted,
  placeName: row.place_name,
  eventAt: row.event_at,
  urgency: row.urgency,
  description: row.description,
  peopleAffected: row.people_affected,
  observations: row.observations,
  photos: row.photos,
  updatedAt: row.updated_at,
  deleted: row.deleted,
});

export const versionColumns = (version: StoredVersion) => ({
  type: version.type,
  other_text: version.otherText,
  lat: version.lat,
  lng: version.lng,
  accuracy_m: version.accuracyM,
  location_adjusted: version.locationAdjusted,
  place_name: version.placeName,
  event_at: version.eventAt,
  urgency: version.urgency,
  description: version.description,
  people_affected: version.peopleAffected,
  observations: version.observations,
  photos: version.photos,
  updated_at: version.updatedAt,
  deleted: version.deleted,
  search_text: searchTextOf(version),
});

export function areaColumns(areas: readonly ReportArea[]) {
  const [first, second] = [1, 2].map((level) => areas.find((area) => area.level === level));
  return {
    area1_code: first?.code ?? null,
    area1_name: first?.name ?? null,
    area2_code: second?.code ?? null,
    area2_name: second?.name ?? null,
  };
}

/** The columns that follow from the owner's words together with the verifier's findings. */
export function derivedColumns(locator: AreaLocator, content: ReportContent, assessment: Assessment | null) {
  const { type, observations } = content;
  const site = siteOf(content, assessment);
  return {
    kind: classify({ type, observations, assessment }).kind,
    site_lat: site.lat,
    site_lng: site.lng,
    ...areaColumns(locator.locate(site)),
  };
}
