import type { AssessmentInput, User } from '@landslide/domain';
import { instant } from '../clock';
import type { Context } from '../context';
import { toJson } from '../db/columns';
import type { Db } from '../db/schema';
import type { ReportRow } from '../reports/tables';

/** Runs in every decision's transaction, once the locked row holds its new status. Throw to undo both. */
export async function afterDecision(
  trx: Db,
  context: Context,
  { row, manager, input }: { row: ReportRow; manager: User; input: AssessmentInput | null },
): Promise<void> {
  if (!input) return;
  const assessment = toJson({ ...input, byUserId: manager.id, at: instant(context.clock) });
  await trx.updateTable('reports').set({ assessment }).where('id', '=', row.id).execute();
}
