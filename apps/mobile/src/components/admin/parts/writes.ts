import type { ApiCall } from '@landslide/sync';
import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { client } from '@/lib/client';
import { queryClient } from '@/store/query-cache';

/** Writes, then reloads the list that shows it. A failed write reloads too: its reply may merely be lost. */
export async function write<Reply>(call: ApiCall<Reply>, list: QueryKey | (() => Promise<void>)) {
  const reload = typeof list === 'function' ? list : () => queryClient.invalidateQueries({ queryKey: list });
  const reply = await client.call(call).catch((error: unknown) => {
    void reload();
    throw error;
  });
  await reload();
  return reply;
}

/** Where a record is saved: a new one has no id yet. */
export const savingTo = (path: string, id: string | undefined) =>
  id ? ({ method: 'PUT', path: `${path}/${id}` } as const) : ({ method: 'POST', path } as const);

export const deleting = (path: string, id: string) =>
  ({ method: 'DELETE', path: `${path}/${id}`, reply: z.unknown() }) as const;
