import type { MultiPolygon } from 'geojson';
import type { Json } from '../db/columns';

export interface AreasTables {
  area_levels: {
    level: number;
    /** New with each file, which tells other processes to read the level again. */
    upload_id: string;
    areas: number;
    skipped: number;
    code_field: string;
    name_field: string;
    uploaded_at: string;
  };
  areas: {
    level: number;
    code: string;
    name: string;
    /** The name and code as they are searched. */
    search_text: string;
    /** WGS 84 in two dimensions, with closed rings wound as RFC 7946 asks. */
    geometry: Json<MultiPolygon>;
    west: number;
    south: number;
    east: number;
    north: number;
    /** A point inside the area. */
    inner_lat: number;
    inner_lng: number;
  };
  /** One row, from the first upload on: how far reports have been checked against the boundaries. */
  area_assignment: {
    /** Of the change feed. Null starts from the first report. */
    cursor: string | null;
    done: number;
    total: number;
    is_caught_up: boolean;
  };
}
