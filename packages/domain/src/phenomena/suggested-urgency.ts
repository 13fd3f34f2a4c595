import type { Language } from '../common/language';
import { urgencyRank, type Urgency } from '../report/kinds';
import type { Observed } from './answers';
import { PHENOMENA } from './catalogue';
import { fieldNote, noteSentence } from './field-note';

export interface UrgencySuggestion {
  urgency: Urgency;
  /** The gravest danger reported, such as "Road: closed", or null where the type alone decides. */
  reason: string | null;
}

export function suggestUrgency(report: Observed, language: Language = 'en'): UrgencySuggestion {
  const usual = PHENOMENA[report.type].urgency;
  const [gravest] = fieldNote(report, language);
  return gravest?.danger && urgencyRank(gravest.danger) >= urgencyRank(usual)
    ? { urgency: gravest.danger, reason: noteSentence(gravest) }
    : { urgency: usual, reason: null };
}
