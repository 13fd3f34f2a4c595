import type { Localized } from '../common/language';

export const PHENOMENON_KINDS = ['failure', 'consequence', 'warning_sign', 'not_landslide'] as const;
export type PhenomenonKind = (typeof PHENOMENON_KINDS)[number];

export const KIND_LABELS: Record<PhenomenonKind, Localized> = {
  failure: { en: 'Slope failure', vi: 'Sạt lở đã xảy ra' },
  consequence: { en: 'Damage from a failure', vi: 'Thiệt hại do sạt lở' },
  warning_sign: { en: 'Warning sign', vi: 'Dấu hiệu cảnh báo' },
  not_landslide: { en: 'Probably not a landslide', vi: 'Có lẽ không phải sạt lở' },
};

/** The words of NASA's landslide catalogue (COOLR) that a report can lead to. */
export const COOLR_WORDS = {
  category: ['landslide', 'mudslide', 'debris_flow', 'rock_fall', 'riverbank_collapse', 'creep'],
  trigger: [
    'downpour',
    'continuous_rain',
    'tropical_cyclone',
    'construction',
    'earthquake',
    'no_apparent_trigger',
    'unknown',
  ],
  setting: [
    'above_road',
    'below_road',
    'retaining_wall',
    'engineered_slope',
    'natural_slope',
    'urban',
    'above_river',
    'unknown',
  ],
  size: ['small', 'medium', 'large', 'very_large', 'unknown'],
} as const;
export type CoolrTerms = { [Column in keyof typeof COOLR_WORDS]: (typeof COOLR_WORDS)[Column][number] };

export type DesInventarEvent = 'LANDSLIDE' | 'ALLUVION' | 'FLASH FLOOD';
export type DesInventarCause = 'Rain' | 'Earthquake' | 'Erosion' | 'Other' | 'Unknown';
/** Named as the columns of DesInventar's `fichas` table. */
export type DesInventarSector = 'transporte' | 'agropecuario' | 'energia' | 'acueducto';

export type CapCategory = 'Geo' | 'Transport' | 'Rescue';
export type CapResponse = 'Evacuate' | 'Avoid' | 'Prepare' | 'Monitor';
export type CapUrgency = 'Immediate' | 'Expected' | 'Future' | 'Unknown';
