import { describe, expect, it } from 'vitest';
import { PHENOMENON_TYPES, type Observations, type PhenomenonType } from '../report';
import { questionsOf } from './catalogue';
import { classify } from './classify';

type Report = Parameters<typeof classify>[0];

function flat(report: Report): Record<string, unknown> {
  const { kind, coolr, desinventar, cap } = classify(report);
  return { kind, ...coolr, ...desinventar, ...cap };
}

/** The results that differ from those of the same type with no answers. */
function changes(type: PhenomenonType, observations: Observations, assessment?: Report['assessment']) {
  const before = flat({ type, observations: {} });
  const after = Object.entries(flat({ type, observations, assessment }));
  return Object.fromEntries(after.filter(([key, value]) => String(value) !== String(before[key])));
}

const EXPECTED = { urgency: 'Expected' };
const IMMEDIATE = { urgency: 'Immediate' };
const FAILED = { kind: 'failure', certainty: 'Observed' };
const ONLY_A_SIGN = { kind: 'warning_sign', category: null, hasCard: false, certainty: 'Likely' };

/** Every answer that changes a result when it is given alone. */
const EFFECTS: Record<PhenomenonType, Record<string, object>> = {
  embankment_collapse: {
    'road_side above': { setting: 'above_road' },
    'road_side below': { setting: 'below_road' },
    'road_side wall': { setting: 'retaining_wall' },
    'road_side sagging': { ...ONLY_A_SIGN, setting: 'below_road' },
    'road_state closed': EXPECTED,
    'road_state gone': EXPECTED,
    'road_signs vehicle_caught': { ...IMMEDIATE, categories: ['Geo', 'Transport', 'Rescue'] },
    'road_material rock': { category: 'rock_fall' },
  },
  buried_house: {
    'house_occupants inside': { ...IMMEDIATE, uncounted: ['missing'] },
    'house_occupants maybe': IMMEDIATE,
    'house_count over_five': EXPECTED,
    'house_access cut_off': EXPECTED,
    'house_damage mud_inside': { uncounted: ['housesDamaged'] },
    'house_damage partly_buried': { uncounted: ['housesDamaged'] },
    'house_damage destroyed': { uncounted: ['housesDestroyed'] },
    'house_source cut_slope': { setting: 'engineered_slope' },
    'house_source hillside': { setting: 'natural_slope' },
    'house_source gully': { setting: 'natural_slope', category: 'debris_flow', event: 'ALLUVION' },
    'house_source ground_below': { setting: 'urban' },
  },
  fallen_tree: {
    'tree_count patch': EXPECTED,
    'tree_ground cracked': EXPECTED,
    'tree_poles leaning': EXPECTED,
    'tree_on road': { sectors: ['transporte'] },
    'tree_on power_line': { ...EXPECTED, sectors: ['energia'] },
  },
  buried_field: {
    'field_water stream_dammed': EXPECTED,
    'field_cover mud': { category: 'mudslide' },
    'field_cover gravel': { category: 'debris_flow', event: 'ALLUVION' },
    'field_cover boulders': { category: 'debris_flow', event: 'ALLUVION' },
  },
  mudslide: {
    'flow_state flowing': IMMEDIATE,
    'flow_state surging': IMMEDIATE,
    'flow_load muddy_water': { event: 'FLASH FLOOD' },
    'flow_load boulders': EXPECTED,
    'flow_path channel': { setting: 'natural_slope', event: 'ALLUVION' },
    'flow_path open_slope': { setting: 'natural_slope' },
    'flow_speed fast': EXPECTED,
    'flow_stream dropped': EXPECTED,
    'flow_stream rose': EXPECTED,
    'flow_stream lake': EXPECTED,
  },
  erosion: {
    'erosion_place bare_slope': { setting: 'unknown' },
    'erosion_place slope_foot': { setting: 'unknown' },
    'erosion_place culvert': { setting: 'unknown' },
    'erosion_edge undercut': { ...EXPECTED, responseType: 'Avoid' },
    'erosion_edge collapsed': {
      ...EXPECTED,
      ...FAILED,
      category: 'riverbank_collapse',
      responseType: 'Avoid',
    },
    'erosion_gap under_5m': { ...EXPECTED, responseType: 'Avoid' },
  },
  crack: {
    'crack_place hillside': { setting: 'natural_slope' },
    'crack_place road': { setting: 'below_road', sectors: ['transporte'] },
    'crack_place building': { setting: 'urban' },
    'crack_change hours': { ...IMMEDIATE, responseType: 'Evacuate' },
    'crack_signs step': { ...EXPECTED, responseType: 'Evacuate' },
    'crack_signs bulge': { ...EXPECTED, responseType: 'Evacuate' },
  },
  other_instability: {
    'sign_ground rockfall': {
      ...EXPECTED,
      ...FAILED,
      category: 'rock_fall',
      hasCard: true,
      responseType: 'Avoid',
    },
    'sign_water spring_changed': EXPECTED,
    'sign_water stream_changed': { ...EXPECTED, responseType: 'Evacuate' },
    'sign_sound rumbling': { ...IMMEDIATE, responseType: 'Evacuate' },
    'sign_buildings pipes': { sectors: ['acueducto'] },
  },
};

const COMMON_EFFECTS = {
  'people trapped': { ...IMMEDIATE, uncounted: ['missing'], categories: ['Geo', 'Rescue'] },
  'people injured': { ...EXPECTED, uncounted: ['injured'], categories: ['Geo', 'Rescue'] },
  'people dead': { ...EXPECTED, uncounted: ['dead'] },
  'movement moving': IMMEDIATE,
  'movement worsening': EXPECTED,
  'movement stopped': { urgency: 'Future' },
  'trigger downpour': { trigger: 'downpour', cause: 'Rain' },
  'trigger days_of_rain': { trigger: 'continuous_rain', cause: 'Rain' },
  'trigger typhoon': { trigger: 'tropical_cyclone', cause: 'Rain' },
  'trigger digging': { trigger: 'construction', cause: 'Other' },
  'trigger earthquake': { trigger: 'earthquake', cause: 'Earthquake' },
  'trigger none': { trigger: 'no_apparent_trigger' },
  'size truckload': { size: 'small' },
  'size house': { size: 'medium' },
  'size many_houses': { size: 'large' },
  'size hillside': { size: 'very_large' },
};

const COMMON_KEYS = ['size', ...questionsOf(null).map(({ key }) => key)];

function effectsOfAnswers(type: PhenomenonType, which: 'common' | 'own') {
  const effects = questionsOf(type)
    .filter(({ key }) => COMMON_KEYS.includes(key) === (which === 'common'))
    .flatMap(({ key, answers }) =>
      answers.map((answer) => [`${key} ${answer.key}`, changes(type, { [key]: answer.key })] as const),
    );
  return Object.fromEntries(effects.filter(([, changed]) => Object.keys(changed).length > 0));
}

describe('classifying a report', () => {
  it.each([
    ['embankment_collapse', 'failure', 'landslide', ['transporte'], ['Geo', 'Transport'], 'Avoid'],
    ['buried_house', 'consequence', 'landslide', [], ['Geo', 'Rescue'], 'Evacuate'],
    ['fallen_tree', 'warning_sign', null, [], ['Geo'], 'Monitor'],
    ['buried_field', 'consequence', 'landslide', ['agropecuario'], ['Geo'], 'Avoid'],
    ['mudslide', 'failure', 'mudslide', [], ['Geo'], 'Evacuate'],
    ['erosion', 'warning_sign', null, [], ['Geo'], 'Monitor'],
    ['crack', 'warning_sign', null, [], ['Geo'], 'Prepare'],
    ['other_instability', 'warning_sign', null, [], ['Geo'], 'Monitor'],
  ] as const)(
    'takes %s with no answers as a %s',
    (type, kind, category, sectors, categories, responseType) => {
      expect(flat({ type, observations: {} })).toMatchObject({
        kind,
        category,
        sectors,
        categories,
        responseType,
        hasCard: category !== null,
        trigger: 'unknown',
        size: 'unknown',
        urgency: 'Unknown',
        uncounted: [],
      });
    },
  );

  it.each(PHENOMENON_TYPES)('changes the result of %s for exactly the answers listed', (type) => {
    expect(effectsOfAnswers(type, 'own')).toEqual(EFFECTS[type]);
  });

  it('changes the result for exactly the common answers listed', () => {
    expect(effectsOfAnswers('mudslide', 'common')).toEqual(COMMON_EFFECTS);
  });

  const windthrow = { tree_count: 'one', tree_state: 'snapped', tree_ground: 'unchanged' };

  it.each<[PhenomenonType, Observations, object]>([
    ['mudslide', { flow_path: 'channel', flow_load: 'boulders' }, { category: 'debris_flow' }],
    ['mudslide', { flow_path: 'channel', flow_load: 'muddy_water' }, { event: 'FLASH FLOOD' }],
    ['mudslide', { movement: 'stopped', people: ['trapped'] }, IMMEDIATE],
    ['embankment_collapse', { road_side: 'sagging', road_state: 'gone' }, { kind: 'failure' }],
    ['fallen_tree', { ...windthrow, people: ['injured'] }, { kind: 'not_landslide', hasCard: false }],
    ['fallen_tree', { ...windthrow, tree_ground: 'unknown' }, { kind: 'warning_sign' }],
    ['fallen_tree', { ...windthrow, tree_poles: 'leaning' }, { kind: 'warning_sign' }],
    ['fallen_tree', { ...windthrow, movement: 'moving' }, { kind: 'warning_sign' }],
    ['erosion', { erosion_edge: 'collapsed', erosion_place: 'bare_slope' }, { category: 'landslide' }],
    ['erosion', { trigger: 'downpour', people: ['dead'] }, { cause: 'Erosion', hasCard: true }],
    ['crack', { movement: 'worsening' }, { responseType: 'Evacuate' }],
  ])('reads the answers of %s together: %j', (type, observations, expected) => {
    expect(flat({ type, observations })).toMatchObject(expected);
  });

  it.each<[PhenomenonType, Observations, Report['assessment'], object]>([
    ['crack', {}, { groundFailed: true }, { ...FAILED, category: 'landslide', hasCard: true }],
    ['fallen_tree', windthrow, { groundFailed: true }, { ...FAILED, category: 'creep' }],
    ['buried_house', {}, { groundFailed: true }, { kind: 'consequence' }],
    ['mudslide', {}, { groundFailed: false }, ONLY_A_SIGN],
    ['mudslide', { flow_load: 'muddy_water' }, { groundFailed: true }, { event: 'ALLUVION' }],
    [
      'mudslide',
      { flow_load: 'muddy_water' },
      { groundFailed: false },
      { event: 'FLASH FLOOD', hasCard: true },
    ],
    [
      'crack',
      { trigger: 'typhoon' },
      { type: 'mudslide' },
      { category: 'mudslide', trigger: 'tropical_cyclone' },
    ],
    ['mudslide', { flow_path: 'channel' }, { type: 'crack' }, { ...ONLY_A_SIGN, event: 'LANDSLIDE' }],
    ['crack', {}, { evacuated: 12 }, { kind: 'warning_sign', hasCard: true }],
    ['crack', {}, { evacuated: 0 }, { hasCard: false }],
    ['mudslide', { people: ['dead', 'injured'] }, { dead: 0, injured: null }, { uncounted: ['injured'] }],
  ])('gives the verifier the last word on %s %j: %j', (type, observations, assessment, expected) => {
    expect(flat({ type, observations, assessment })).toMatchObject(expected);
  });

  it('ignores unknown questions, unknown answers and the answers of another type', () => {
    expect(
      changes('crack', { newer_question: 'yes', crack_change: 'exploding', sign_ground: ['rockfall'] }),
    ).toEqual({});
  });

  it('keeps the size band and the viewpoint', () => {
    const observations = { size: 'house', viewpoint: 'distant' };
    expect(classify({ type: 'mudslide', observations })).toMatchObject({
      sizeBand: 'house',
      seenFromDistance: true,
    });
    expect(classify({ type: 'mudslide', observations: { size: 'unknown' } })).toMatchObject({
      sizeBand: null,
      seenFromDistance: false,
    });
  });
});
