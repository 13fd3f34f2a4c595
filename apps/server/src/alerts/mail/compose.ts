import { fieldNote, noteSentence, PHENOMENA, type Report } from '@landslide/domain';
import { placeOf } from '../place-of';

const titleOf = ({ urgency, type }: Report) =>
  `${urgency === 'critical' ? 'Critical' : 'High'}: ${PHENOMENA[type].label.en}`;

function paragraphOf(report: Report, publicUrl: string): string {
  const dangers = fieldNote(report, 'en').filter(({ danger }) => danger);
  return [
    titleOf(report),
    placeOf(report),
    ...dangers.map(noteSentence),
    // Quoted, so that a reporter's words cannot pass for ours.
    report.description.replace(/^/gm, '> '),
    `${publicUrl}/app/report/${report.id}`,
  ].join('\n');
}

/** The subject holds fixed words only: it shows on lock screens and, with no relay, on the console. */
export function urgentMail(shown: readonly Report[], total: number, publicUrl: string) {
  const [first] = shown;
  const rest = total - shown.length;
  return {
    subject:
      first && total === 1 ? `Landslide report, ${titleOf(first)}` : `${total} urgent landslide reports`,
    text: [
      ...shown.map((report) => paragraphOf(report, publicUrl)),
      ...(rest > 0 ? [`And ${rest} more: ${publicUrl}/app/`] : []),
    ].join('\n\n'),
  };
}
