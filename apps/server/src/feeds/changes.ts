import { z } from 'zod';
import type { Context } from '../context';
import type { Subject } from '../http/subject';
import { readChanges, type ChangeQuery } from '../reports/changes';
import { limitParam } from '../search/query-values';
import { publisherOf } from './row/column';
import { feedRowSchema, toFeedRow } from './row/feed-row';
import { SOURCE_COLUMNS } from './row/source';

const PAGE = { usual: 500, most: 1000 };

const querystring = z.object({
  since: z.string().optional().describe('The last cursor, or an ISO time'),
  limit: limitParam(PAGE.usual, PAGE.most),
});
const pageSchema = z.object({ reports: z.array(feedRowSchema), cursor: z.string(), more: z.boolean() });

/** The rows that changed after a cursor, each in its latest state, rejected and withdrawn ones included. */
export async function readFeedChanges(
  context: Context,
  query: Pick<ChangeQuery, 'since' | 'limit' | 'where'>,
) {
  const columns = [...SOURCE_COLUMNS, 'assessment' as const];
  const { rows, cursor, more } = await readChanges(context.db, { ...query, columns });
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
    ({ query }) => readFeedChanges(context, query),
  );
};
