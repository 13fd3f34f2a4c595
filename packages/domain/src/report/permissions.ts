import type { User } from '../account/user';
import type { FiledStatus, Status } from './kinds';
import { isDecided, managerMoves } from './status';

type Actor = Pick<User, 'id' | 'role' | 'isAdmin'>;

interface Subject {
  ownerId: string;
  status: Status;
  deleted: boolean;
}

export const isManager = (actor: Pick<Actor, 'role'>) => actor.role === 'manager';
export const canAdminister = (actor: Pick<Actor, 'role' | 'isAdmin'>) => isManager(actor) && actor.isAdmin;

export const canRead = (actor: Actor, report: Pick<Subject, 'ownerId'>) =>
  isManager(actor) || report.ownerId === actor.id;

/** Covers both editing and deleting. */
export const canChange = (actor: Actor, report: Subject) =>
  report.ownerId === actor.id && !report.deleted && !isDecided(report.status);

export function movesOpenTo(actor: Actor, report: Subject): readonly FiledStatus[] {
  return isManager(actor) ? managerMoves(report) : [];
}
