import { randomUUID } from 'node:crypto';
import type { RoleChange, User } from '@landslide/domain';
import { instant, type Clock } from '../clock';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import type { UserRow } from './tables';

const ADMIN: RoleChange = { role: 'manager', isAdmin: true };

export const toUser = (row: UserRow): User => ({
  id: row.id,
  email: row.email,
  displayName: row.display_name,
  organisation: row.organisation,
  role: row.role,
  isAdmin: row.is_admin,
  createdAt: row.created_at,
});

/** The address's account, made if there is none. Without `rights` it keeps its own, or starts as a reporter. */
export async function saveAccount(db: Db, clock: Clock, email: string, rights?: RoleChange): Promise<User> {
  const rightsColumns = { role: rights?.role ?? 'reporter', is_admin: rights?.isAdmin ?? false };
  const row = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      display_name: email.slice(0, email.indexOf('@')),
      created_at: instant(clock),
      ...rightsColumns,
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(rights ? rightsColumns : { email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

/** The account behind an address that has proved itself, or that `ADMIN_EMAILS` names. */
export function admit({ db, clock, config }: Context, email: string): Promise<User> {
  return saveAccount(db, clock, email, config.adminEmails.includes(email) ? ADMIN : undefined);
}
