import { PHENOMENON_TYPES, questionsOf, type Observations, type Question } from '@landslide/domain';
import { columnsOf } from './column';
import type { FeedSource } from './source';

const { text } = columnsOf<FeedSource>();

const QUESTIONS = [...new Set([null, ...PHENOMENON_TYPES].flatMap(questionsOf))];
const KNOWN_KEYS = new Set(QUESTIONS.map(({ key }) => key));

function meaningOf(question: Question): string {
  const types = PHENOMENON_TYPES.filter((type) => questionsOf(type).includes(question));
  const scope = types.length < PHENOMENON_TYPES.length ? ` Asked for ${types.join(', ')}.` : '';
  const answers = question.answers.map(({ key, en }) => `\`${key}\` (${en})`).join(', ');
  return `${question.label.en}${scope} ${question.multiple ? 'Any' : 'One'} of ${answers}.`;
}

const answerColumn = (question: Question) =>
  text(`obs_${question.key}`, meaningOf(question), ({ observations }) => {
    const given = observations[question.key];
    return Array.isArray(given) ? given.join(' ') || null : given;
  });

function unknownAnswers(observations: Observations): string | null {
  const keys = Object.keys(observations).filter((key) => !KNOWN_KEYS.has(key));
  return keys.length > 0 ? JSON.stringify(observations, keys) : null;
}

/** One column for each question of any type, so that a new question reaches every outlet by itself. */
export const ANSWER_COLUMNS = [
  ...QUESTIONS.map(answerColumn),
  text('otherAnswers', 'Answers to questions that only a newer app asks, as a JSON object.', (row) =>
    unknownAnswers(row.observations),
  ),
];
