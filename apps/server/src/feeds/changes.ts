import { z } from 'zod';
import type { Context } from '../context';
import type { Subject } from '../http/subject';
import { readChanges, type ChangeQuery } from '../reports/changes';
import { publisherOf } from './row/column';
import { feedRowSchema, toFeedRow } from './row/feed-row';

const PAGE = { usual: 500, most: 1000 };

const querystring = z.object({
  since: z.string().optional().describe('The last cursor, or an ISO time'),
  limit: z.coerce.number().int().min(1).default(PAGE.usual).describe(`Taken as ${PAGE.most} if greater`),
});
const pageSchema = z.object({ reports: z.array(feedRowSchema), cursor: z.string(), more: z.boolean() });

/** The rows that changed after a cursor, each in its latest state, rejected and withdrawn ones included. */
export async function readFeedChanges(context: Context, query: Omit<ChangeQuery, 'ownerId'>) {
  const { rows, cursor, more } = await readChanges(context.db, query);
  const publisher = publisherOf(context);
  return { reports: rows.map((row) => toFeedRow(row, publisher)), cursor, more };
}

export const changeFeed: Subject = (app, context) => {
  app.get(
    '/feeds/changes',
    {
      config: { access: 'feed-reader' },
      schema: {
        summary: 'The feed rows that changed since a cursor',
        querystring,
        response: { 200: pageSchema },
      },
    },
    ({ query }) => readFeedChanges(context, { since: query.since, limit: Math.min(query.limit, PAGE.most) }),
  );
};
