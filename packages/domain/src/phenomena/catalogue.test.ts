import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { referenceFile } from '../../../../testing/prerequisites';
import { LANGUAGES } from '../common';
import { PHENOMENON_TYPES } from '../report';
import { PHENOMENA, questionsOf } from './catalogue';
import { COMMON_RULES } from './common-rules';
import { dataDictionary, dataDictionarySchema } from './dictionary';
import { COOLR_WORDS } from './vocabulary';

const keysOf = (items: readonly { key: string }[]) => items.map(({ key }) => key);

describe('the definitions', () => {
  it('never use one key for two questions, or for two answers to one question', () => {
    const questions = [...new Set(PHENOMENON_TYPES.flatMap(questionsOf))];
    for (const keys of [keysOf(questions), ...questions.map(({ answers }) => keysOf(answers))]) {
      expect(keys).toEqual([...new Set(keys)]);
      for (const key of keys) expect(key).toMatch(/^[a-z][a-z\d_]*$/);
    }
  });

  it.each([
    ...PHENOMENON_TYPES.map((type) => [type, PHENOMENA[type].rules] as const),
    ['mudslide', COMMON_RULES] as const,
  ])('have rules that name only answers on offer for %s', (type, rules) => {
    const offered = new Map(questionsOf(type).map(({ key, answers }) => [key, keysOf(answers)]));
    for (const [question, answers] of rules.flatMap(({ when }) => Object.entries(when))) {
      expect(offered.get(question), question).toEqual(expect.arrayContaining([...answers]));
    }
  });

  it.each(PHENOMENON_TYPES)('lead %s with two or three questions', (type) => {
    expect([2, 3]).toContain(PHENOMENA[type].leading.length);
  });

  it('are written with precomposed letters, which the typeface needs', () => {
    const text = JSON.stringify([PHENOMENA, questionsOf(null)]);
    expect(text).toBe(text.normalize('NFC'));
  });

  it.each(LANGUAGES)('make a dictionary in %s with the common questions under every type', (language) => {
    const dictionary = dataDictionarySchema.parse(dataDictionary(language));
    expect(dictionary.map(({ type }) => type)).toEqual(PHENOMENON_TYPES);
    for (const { type, advice, questions } of dictionary) {
      expect(advice).toBe(PHENOMENA[type].advice[language]);
      expect(keysOf(questions)).toEqual(
        expect.arrayContaining(['people', 'movement', 'trigger', 'viewpoint']),
      );
    }
  });
});

const nasaCatalogue = referenceFile('inventories/nasa-global-landslide-catalog.csv');

describe.skipIf(!nasaCatalogue)('the words for COOLR', () => {
  it('all occur in the NASA catalogue', () => {
    const rows = parse<Record<string, string>>(readFileSync(nasaCatalogue!), { columns: true, bom: true });
    for (const [column, words] of Object.entries(COOLR_WORDS)) {
      const used = new Set(rows.map((row) => row[`landslide_${column}`]));
      expect(words.filter((word) => !used.has(word))).toEqual([]);
    }
  });
});
