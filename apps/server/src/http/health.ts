import { sql } from 'kysely';
import { z } from 'zod';
import type { Subject } from './subject';

export const health: Subject = (app, { db }) => {
  app.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
};
