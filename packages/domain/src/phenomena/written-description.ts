import type { Language } from '../common/language';
import { countChars } from '../common/text';
import { LIMITS } from '../limits';
import { answeredQuestions, answersTo, type Observed } from './answers';
import { PHENOMENA } from './catalogue';
import { SIZE_QUESTION } from './common-questions';
import { DONT_KNOW } from './definition';
import { fieldNote, listAnswers, noteSentence } from './field-note';

/** A description made of the answers, dangers first. What the reporter does not know is left out. */
export function writeDescription(report: Observed, language: Language): string {
  const unknown = answeredQuestions(report).filter(({ answers }) => answers.includes(DONT_KNOW));
  const sentences = fieldNote(report, language)
    .filter(({ key }) => !unknown.some(({ question }) => question.key === key))
    .map((line) => `${noteSentence(line)}.`);
  return [PHENOMENA[report.type].opening[language], ...sentences].join(' ');
}

/** Names an "other sign" from the signs tapped, as many as fit its field. Empty if none was tapped. */
export function nameOtherSign(observations: Observed['observations'], language: Language): string {
  const { leading, further } = PHENOMENA.other_instability;
  const signs = [...leading, ...further]
    .filter((question) => question !== SIZE_QUESTION)
    .flatMap((question) => answersTo(question, observations))
    .filter(({ key }) => key !== 'none' && key !== DONT_KNOW.key);
  while (countChars(listAnswers(signs, language)) > LIMITS.otherTextMaxChars) signs.pop();
  return listAnswers(signs, language);
}
