import { anyOf, oneOf, type Phenomenon } from '../definition';

export const fallenTree: Phenomenon = {
  label: { en: 'Fallen or tilted trees', vi: 'Cây đổ, cây nghiêng' },
  distinction: {
    en: 'Trees lean or lie on a slope that has not slid.',
    vi: 'Cây nghiêng hoặc đổ trên sườn dốc chưa sạt.',
  },
  advice: {
    en: 'Stay clear of leaning trees and fallen wires. If several are tilting or you hear cracking, leave.',
    vi: 'Tránh xa cây nghiêng và dây điện rơi. Nếu nhiều cây cùng nghiêng hoặc có tiếng răng rắc, hãy rời đi.',
  },
  opening: { en: 'Trees have fallen or tilted.', vi: 'Có cây bị đổ hoặc nghiêng.' },
  pictogram: {
    ground: 'M3 30 45 42v3H3Z',
    subject:
      'M18.2 5.3 20.2 14.7 17.9 14 19.9 21.9 17.2 21.1 19.2 29 4.1 24.4 10.1 18.9 7.4 18.1 13.5 12.6 11.3 12ZM44.8 19.7 41.6 28 40.2 26.3 37.8 33.4 36.1 31.5 33.7 38.6 24.3 27.4 31.7 26.2 30 24.2 37.5 23 36.1 21.4Z',
    lines: 'M10 32 11.6 26.7M25 36.3 29 33M29 7q7 1 11 8M40.5 10.5 40 15l-4.5-1',
  },
  urgency: 'low',
  leading: [
    oneOf({
      key: 'tree_count',
      label: { en: 'How many trees?', vi: 'Bao nhiêu cây?' },
      topic: { en: 'Trees', vi: 'Số cây' },
      answers: [
        { key: 'one', en: 'One', vi: 'Một cây' },
        { key: 'several', en: 'Several', vi: 'Vài cây' },
        { key: 'patch', en: 'A whole patch', vi: 'Cả vạt cây', danger: 'high' },
      ],
    }),
    oneOf({
      key: 'tree_state',
      label: { en: 'How do they look?', vi: 'Cây trông thế nào?' },
      topic: { en: 'State', vi: 'Tình trạng' },
      answers: [
        { key: 'leaning', en: 'Newly leaning', vi: 'Mới nghiêng' },
        { key: 'uprooted', en: 'Uprooted with soil', vi: 'Bật gốc kèm đất' },
        { key: 'snapped', en: 'Trunk snapped', vi: 'Gãy thân' },
        { key: 'curved', en: 'Old curved trunks', vi: 'Thân cong từ lâu' },
      ],
    }),
    oneOf({
      key: 'tree_ground',
      label: { en: 'How is the ground at the base?', vi: 'Đất quanh gốc thế nào?' },
      topic: { en: 'Ground at the base', vi: 'Đất quanh gốc' },
      answers: [
        { key: 'cracked', en: 'Cracked or bulging', vi: 'Nứt hoặc phồng', danger: 'high' },
        { key: 'wet', en: 'Wet', vi: 'Sũng nước' },
        { key: 'unchanged', en: 'Unchanged', vi: 'Không thay đổi' },
      ],
    }),
  ],
  further: [
    oneOf({
      key: 'tree_poles',
      label: { en: 'Are poles or fences leaning too?', vi: 'Cột điện, hàng rào có nghiêng theo không?' },
      topic: { en: 'Poles and fences', vi: 'Cột, hàng rào' },
      answers: [
        { key: 'leaning', en: 'Leaning too', vi: 'Cũng nghiêng', danger: 'high' },
        { key: 'upright', en: 'Upright', vi: 'Vẫn thẳng' },
      ],
    }),
    anyOf({
      key: 'tree_on',
      label: { en: 'What have they fallen on?', vi: 'Cây đổ vào đâu?' },
      topic: { en: 'Fallen on', vi: 'Đổ vào' },
      answers: [
        { key: 'road', en: 'Road', vi: 'Đường' },
        { key: 'house', en: 'House', vi: 'Nhà' },
        { key: 'power_line', en: 'Power line', vi: 'Đường dây điện', danger: 'high' },
        { key: 'none', en: 'Nothing', vi: 'Không vào đâu', exclusive: true },
      ],
    }),
  ],
  presumes: { kind: 'warning_sign', category: 'creep', response: 'Monitor' },
  rules: [
    // One snapped trunk on sound ground points to wind, unless something else moves too.
    {
      when: { tree_count: ['one'], tree_state: ['snapped'], tree_ground: ['unchanged'] },
      gives: { kind: 'not_landslide' },
    },
    { when: { tree_poles: ['leaning'] }, gives: { kind: 'warning_sign' } },
    { when: { movement: ['moving', 'worsening'] }, gives: { kind: 'warning_sign' } },
    { when: { tree_on: ['road'] }, gives: { sector: 'transporte' } },
    { when: { tree_on: ['power_line'] }, gives: { sector: 'energia' } },
  ],
};
