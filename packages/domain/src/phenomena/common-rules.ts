import type { Rule } from './definition';

/** Read before a type's own findings, which therefore win. */
export const COMMON_RULES: readonly Rule[] = [
  { when: { trigger: ['downpour'] }, gives: { trigger: 'downpour', cause: 'Rain' } },
  { when: { trigger: ['days_of_rain'] }, gives: { trigger: 'continuous_rain', cause: 'Rain' } },
  { when: { trigger: ['typhoon'] }, gives: { trigger: 'tropical_cyclone', cause: 'Rain' } },
  { when: { trigger: ['digging'] }, gives: { trigger: 'construction', cause: 'Other' } },
  { when: { trigger: ['earthquake'] }, gives: { trigger: 'earthquake', cause: 'Earthquake' } },
  { when: { trigger: ['none'] }, gives: { trigger: 'no_apparent_trigger' } },

  { when: { size: ['truckload'] }, gives: { size: 'small' } },
  { when: { size: ['house'] }, gives: { size: 'medium' } },
  { when: { size: ['many_houses'] }, gives: { size: 'large' } },
  { when: { size: ['hillside'] }, gives: { size: 'very_large' } },

  { when: { movement: ['stopped'] }, gives: { capUrgency: 'Future' } },
  { when: { movement: ['moving'] }, gives: { capUrgency: 'Immediate' } },

  { when: { people: ['dead'] }, gives: { loss: 'dead' } },
  { when: { people: ['injured'] }, gives: { loss: 'injured', capCategory: 'Rescue' } },
  {
    when: { people: ['trapped'] },
    gives: { loss: 'missing', capCategory: 'Rescue', capUrgency: 'Immediate' },
  },
];
