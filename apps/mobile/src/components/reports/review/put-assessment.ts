import { reportSchema, type AssessmentInput, type Report } from '@landslide/domain';
import { client } from '@/lib/client';
import { queryClient } from '@/store/query-cache';

export const REVIEW_KEY = 'review';

/** The server replaces an assessment whole, so the changes are laid over the one that stands. */
export async function putAssessment(
  { id, assessment }: Pick<Report, 'id' | 'assessment'>,
  changes: Partial<AssessmentInput>,
): Promise<void> {
  const body = { ...assessment, ...changes };
  await client.adopt(
    await client.call({ method: 'PUT', path: `/reports/${id}/assessment`, body, reply: reportSchema }),
  );
  await queryClient.invalidateQueries({ queryKey: [REVIEW_KEY] });
}
