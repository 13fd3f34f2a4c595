import { randomUUID } from 'node:crypto';
import { feedKeyInputSchema, feedKeySchema, idSchema, madeFeedKeySchema } from '@landslide/domain';
import { z } from 'zod';
import { instant } from '../../clock';
import { notFound } from '../../http/refusal';
import type { Subject } from '../../http/subject';
import { hashKey, newKey } from './secret';

const ENDING_CHARS = 4;
const LISTED = ['id', 'name', 'photos', 'ending', 'created_at as createdAt'] as const;

export const keyRoutes: Subject = (app, { db, clock }) => {
  const config = { access: 'admin' } as const;

  app.get(
    '/feed-keys',
    { config, schema: { summary: 'The feed keys, newest first', response: { 200: z.array(feedKeySchema) } } },
    () => db.selectFrom('feed_keys').select(LISTED).orderBy('created_at', 'desc').orderBy('name').execute(),
  );

  app.post(
    '/feed-keys',
    {
      config,
      schema: {
        summary: 'Make a read-only key, which is shown this once',
        body: feedKeyInputSchema,
        response: { 200: madeFeedKeySchema },
      },
    },
    async ({ body }) => {
      const key = newKey();
      const listed = await db
        .insertInto('feed_keys')
        .values({
          ...body,
          id: randomUUID(),
          key_hash: hashKey(key),
          ending: key.slice(-ENDING_CHARS),
          created_at: instant(clock),
        })
        .returning(LISTED)
        .executeTakeFirstOrThrow();
      return { ...listed, key };
    },
  );

  app.delete(
    '/feed-keys/:id',
    { config, schema: { summary: 'Revoke a feed key', params: z.object({ id: idSchema }) } },
    async ({ params }, reply) => {
      const revoked = await db.deleteFrom('feed_keys').where('id', '=', params.id).returning('id').execute();
      if (revoked.length === 0) throw notFound('feed key');
      return reply.code(204).send();
    },
  );
};
