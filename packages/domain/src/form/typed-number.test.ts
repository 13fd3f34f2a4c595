import { describe, expect, it } from 'vitest';
import { readCount, readNumber } from './typed-number';

describe('a typed number', () => {
  it.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    [' 12 ', 12],
    ['12.5', 12.5],
    ['12,5', 12.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['1234.567', 1234.567],
    ['1.2345', 1.2345],
    ['1 234', 1234],
    ['1\u202f234,5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1.234.567', 1_234_567],
    ['１２', 12],
  ])('reads "%s" as %s', (text, value) => {
    expect(readNumber(text)).toEqual({ value });
  });

  it.each(['1.234', '1,234', '100.000'])('names "%s" as ambiguous', (text) => {
    expect(readNumber(text)).toEqual({ problem: 'number_ambiguous' });
    expect(readCount(text)).toEqual({ problem: 'number_ambiguous' });
  });

  it.each(['-1', '1e3', '0x10', 'five', '1,2,3', '1 2', '.', '1.234.5'])('refuses "%s"', (text) => {
    expect(readNumber(text)).toEqual({ problem: 'amount_invalid' });
  });
});

describe('a typed count', () => {
  it('may be blank, zero or a million', () => {
    expect(['', '0', '1 000 000'].map(readCount)).toEqual([
      { value: null },
      { value: 0 },
      { value: 1_000_000 },
    ]);
  });

  it.each(['2,5', '1000001', '-1', 'many'])('cannot be "%s"', (text) => {
    expect(readCount(text)).toEqual({ problem: 'count_invalid' });
  });
});
