import { randomUUID } from 'node:crypto';
import { idSchema, newWebhookSchema, webhookInputSchema, webhookSchema } from '@landslide/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { instant } from '../../clock';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import { addDeleteRoute } from '../../http/delete-route';
import { invalidFields, notFound } from '../../http/refusal';
import type { App } from '../../http/subject';
import { isPlainlyPrivate, PrivateAddressError } from '../../outbound/guarded-request';
import { currentCursor } from '../../reports/changes';
import { newSecret } from './send';

const PATH = '/webhooks';
const WEBHOOKS_MAX = 50;

const resendSchema = z
  .object({ all: z.boolean().nullish().describe('Every report, and not only those that failed') })
  .nullish();

function deliveryStates(db: Db) {
  return db
    .selectFrom('webhooks')
    .leftJoin('webhook_retries', 'webhook_id', 'id')
    .select(['id', 'url', 'created_at as createdAt', 'last_delivered_at as lastDeliveredAt'])
    .select(({ fn }) => [
      fn.count<number>('report_id').as('waiting'),
      fn.min<string | null>('due_at').as('nextTryAt'),
      sql<string | null>`(array_agg(error order by due_at desc))[1]`.as('lastError'),
    ])
    .groupBy('id')
    .orderBy('created_at');
}

export function webhookRoutes(app: App, context: Context): void {
  const { db, clock, jobs } = context;
  const config = { access: 'admin' } as const;

  app.get(
    PATH,
    {
      config,
      schema: { summary: 'Webhooks and their delivery state', response: { 200: z.array(webhookSchema) } },
    },
    () => deliveryStates(db).execute(),
  );

  app.post(
    PATH,
    {
      config,
      schema: {
        summary: 'Send every later change to an address',
        body: webhookInputSchema,
        response: { 200: newWebhookSchema },
      },
    },
    async ({ body: { url } }) => {
      if (!URL.canParse(url)) throw invalidFields({ url: 'address_not_https' });
      if (!context.config.webhookAllowPrivate && isPlainlyPrivate(new URL(url))) {
        throw invalidFields({ url: new PrivateAddressError().message });
      }
      if ((await db.selectFrom('webhooks').select('id').execute()).length >= WEBHOOKS_MAX) {
        throw invalidFields({ url: `There are ${WEBHOOKS_MAX} webhooks already. Delete one first.` });
      }
      return db
        .insertInto('webhooks')
        .values({
          id: randomUUID(),
          url,
          secret: newSecret(),
          cursor: await currentCursor(db),
          created_at: instant(clock),
        })
        .returning(['id', 'secret'])
        .executeTakeFirstOrThrow();
    },
  );

  app.post(
    `${PATH}/:id/resend`,
    {
      config,
      schema: {
        summary: 'Try failed deliveries now, or send every report again',
        params: z.object({ id: idSchema }),
        body: resendSchema,
        response: { 200: webhookSchema },
      },
    },
    async ({ params: { id }, body }) => {
      await db
        .updateTable('webhook_retries')
        .set({ due_at: instant(clock), attempts: 0 })
        .where('webhook_id', '=', id)
        .execute();
      if (body?.all) await db.updateTable('webhooks').set({ cursor: null }).where('id', '=', id).execute();
      jobs.wake('webhooks');
      return deliveryStates(db)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('webhook'));
    },
  );

  addDeleteRoute(app, db, { path: PATH, table: 'webhooks', noun: 'webhook' });
}
