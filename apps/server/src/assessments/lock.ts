import { takeLock } from '../db/lock';
import type { Db } from '../db/schema';

/**
 * Take this before the first row lock in a transaction that may change several reports. Two such
 * transactions then never deadlock, nor close a cycle of links between them. Filing does not wait for it.
 */
export const lockManyReports = (trx: Db) => takeLock(trx, 'many-reports');
