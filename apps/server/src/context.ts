import type { Logger } from 'pino';
import { createAreaLocator, type AreaLocator } from './areas/locator';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/schema';
import { Jobs } from './jobs/jobs';
import type { Mailer } from './mail/mailer';
import type { PhotoStore } from './photos/store';

/** All that the server takes from outside. `serve` opens the real things, and tests pass their own. */
export interface Surroundings {
  config: Config;
  db: Db;
  clock: Clock;
  mailer: Mailer;
  photos: PhotoStore;
  log: Logger;
  /** The server's origin as others see it. A function, since port 0 is settled only by listening. */
  publicUrl: () => string;
}

export interface Context extends Surroundings {
  jobs: Jobs;
  areas: AreaLocator;
}

export async function createContext(surroundings: Surroundings): Promise<Context> {
  const { db, log } = surroundings;
  return { ...surroundings, jobs: new Jobs(log), areas: await createAreaLocator(db) };
}
