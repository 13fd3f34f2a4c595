import { userSchema, type RoleChange } from '@landslide/domain';
import { useQuery } from '@tanstack/react-query';
import { client } from '@/lib/client';
import type { Rank } from '@/utils/rank-of';
import { write } from '../parts/writes';

const MANAGERS_KEY = ['managers'];

export const useManagers = () =>
  useQuery({
    queryKey: MANAGERS_KEY,
    queryFn: () => client.call({ path: '/users', query: { role: 'manager' }, reply: userSchema.array() }),
  });

export async function setRank({ email, rank }: { email: string; rank: Rank }) {
  const body: RoleChange = { role: rank === 'reporter' ? rank : 'manager', isAdmin: rank === 'admin' };
  await write(
    { method: 'PUT', path: `/users/${encodeURIComponent(email)}`, body, reply: userSchema },
    MANAGERS_KEY,
  );
  // Syncing brings the new role to an admin who has changed their own.
  void client.syncNow();
}
