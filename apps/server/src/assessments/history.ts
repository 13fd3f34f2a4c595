import type { AssessmentHistory } from '@landslide/domain';
import { sql } from 'kysely';
import type { Db } from '../db/schema';

export async function readHistory(db: Db, reportId: string): Promise<AssessmentHistory> {
  const rows = await db
    .selectFrom('assessments')
    .leftJoin('users', (join) => join.on(sql<boolean>`users.id = (assessment ->> 'byUserId')::uuid`))
    .select(['assessment', 'users.display_name'])
    .where('report_id', '=', reportId)
    .orderBy('revision', 'desc')
    .execute();
  return { assessments: rows.map((row) => ({ ...row.assessment, byName: row.display_name })) };
}
