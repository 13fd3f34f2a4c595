import { SIZE_QUESTION } from '../common-questions';
import { anyOf, oneOf, type Phenomenon } from '../definition';

export const otherInstability: Phenomenon = {
  label: { en: 'Other sign', vi: 'Dấu hiệu khác' },
  distinction: {
    en: 'Falling rocks, a bulge, a new spring or rumbling.',
    vi: 'Đá rơi, đất phồng, mạch nước mới hoặc tiếng động lạ.',
  },
  advice: {
    en: 'If you hear rumbling or the stream suddenly changes, get away first and report afterwards.',
    vi: 'Nếu nghe tiếng ầm ì hoặc nước suối đột ngột thay đổi, hãy rời đi trước rồi báo cáo sau.',
  },
  opening: { en: 'The slope shows signs of instability.', vi: 'Sườn dốc có dấu hiệu mất ổn định.' },
  pictogram: {
    ground: 'M3 45 19 8l17 37Z',
    subject:
      'M29.8 10.7 32.7 8.8 35.9 10.4 35.9 13.9 31.4 14.9ZM36.2 21.4 40.7 21.2 43.3 25.1 41 29.1 35.3 27.2ZM42.6 36.2 45.1 37.5 45.3 40.4 42.8 41.8 40.3 39Z',
    lines: 'M19 24v10M19 39.5h.1',
  },
  urgency: 'medium',
  leading: [
    anyOf({
      key: 'sign_ground',
      label: { en: 'What is the ground doing?', vi: 'Mặt đất có gì lạ?' },
      topic: { en: 'Ground', vi: 'Mặt đất' },
      answers: [
        { key: 'rockfall', en: 'Rocks falling', vi: 'Đá rơi, đá lăn', danger: 'high' },
        { key: 'bulge', en: 'Bulging', vi: 'Đất phồng lên' },
        { key: 'sinking', en: 'Sinking or a hole', vi: 'Lún hoặc hố sụt' },
        { key: 'none', en: 'Nothing unusual', vi: 'Không có gì lạ', exclusive: true },
      ],
    }),
    anyOf({
      key: 'sign_water',
      label: { en: 'Has the water changed?', vi: 'Nguồn nước có gì lạ?' },
      topic: { en: 'Water', vi: 'Nguồn nước' },
      answers: [
        { key: 'new_spring', en: 'New spring', vi: 'Mạch nước mới' },
        {
          key: 'spring_changed',
          en: 'Spring went muddy or dry',
          vi: 'Mạch nước đục hoặc cạn',
          danger: 'high',
        },
        {
          key: 'stream_changed',
          en: 'Stream suddenly changed',
          vi: 'Suối đột ngột thay đổi',
          danger: 'high',
        },
        { key: 'none', en: 'Nothing unusual', vi: 'Không có gì lạ', exclusive: true },
      ],
    }),
    oneOf({
      key: 'sign_sound',
      label: { en: 'Can you hear the slope?', vi: 'Có tiếng động lạ không?' },
      topic: { en: 'Sound', vi: 'Âm thanh' },
      answers: [
        {
          key: 'rumbling',
          en: 'Rumbling, cracking or knocking',
          vi: 'Tiếng ầm ì, răng rắc',
          danger: 'critical',
        },
        { key: 'none', en: 'Quiet', vi: 'Yên ắng' },
      ],
    }),
  ],
  further: [
    anyOf({
      key: 'sign_buildings',
      label: { en: 'Are buildings affected?', vi: 'Nhà cửa có bị ảnh hưởng không?' },
      topic: { en: 'Buildings', vi: 'Nhà cửa' },
      answers: [
        { key: 'doors', en: 'Doors sticking', vi: 'Cửa bị kẹt' },
        { key: 'wall', en: 'Wall bulging', vi: 'Tường phình ra' },
        { key: 'pipes', en: 'Pipes broken', vi: 'Vỡ ống nước' },
        { key: 'none', en: 'Nothing unusual', vi: 'Không có gì lạ', exclusive: true },
      ],
    }),
    SIZE_QUESTION,
  ],
  presumes: { kind: 'warning_sign', category: 'landslide', response: 'Monitor' },
  rules: [
    {
      when: { sign_ground: ['rockfall'] },
      gives: { kind: 'failure', category: 'rock_fall', response: 'Avoid' },
    },
    { when: { sign_water: ['stream_changed'] }, gives: { response: 'Evacuate' } },
    { when: { sign_sound: ['rumbling'] }, gives: { response: 'Evacuate', capUrgency: 'Immediate' } },
    { when: { sign_buildings: ['pipes'] }, gives: { sector: 'acueducto' } },
  ],
};
