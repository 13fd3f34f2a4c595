import type { Position, ReportArea } from '@landslide/domain';
import type { Db } from '../db/schema';

export interface AreaLocator {
  /** At most one area a level. Called inside transactions, so it answers from memory. */
  locate(position: Position): ReportArea[];
}

export function createAreaLocator(_db: Db): Promise<AreaLocator> {
  return Promise.resolve({ locate: () => [] });
}
