import { describe, expect, it } from 'vitest';
import { addWrittenDescription, textAfterAnswering } from './written-fields';

const crack = { type: 'crack' as const, observations: {}, description: '', otherText: '' };
const rockfall = { type: 'other_instability' as const, observations: { sign_ground: ['rockfall'] } };

describe('text written from the answers', () => {
  it.each([
    ['', 'A crack has opened.'],
    ['Behind the school ', 'Behind the school\nA crack has opened.'],
    ['A crack has opened. Behind the school', 'A crack has opened. Behind the school'],
  ])('is added once to %j', (description, expected) => {
    expect(addWrittenDescription({ ...crack, description }, 'en')).toBe(expected);
  });

  it('follows a change of type or answer', () => {
    expect(textAfterAnswering({ ...crack, description: 'A crack has opened.' }, rockfall, 'en')).toEqual({
      description: 'The slope shows signs of instability. Ground: rocks falling.',
      otherText: 'Rocks falling',
    });
  });

  it('never replaces what the reporter typed', () => {
    const typed = { description: 'A crack has opened. It is long.', otherText: 'Odd smell' };
    expect(textAfterAnswering({ ...crack, ...typed }, rockfall, 'en')).toEqual(typed);
  });
});
