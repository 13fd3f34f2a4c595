import { SIZE_QUESTION } from '../common-questions';
import { oneOf, type Phenomenon } from '../definition';

export const mudslide: Phenomenon = {
  label: { en: 'Mudslide', vi: 'Lũ bùn đá' },
  distinction: { en: 'Wet mud and rock flow downhill like a river.', vi: 'Bùn đá chảy xuống thành dòng.' },
  advice: {
    en: 'Move sideways, out of the valley and up to high ground. Never cross the flow: another surge may follow.',
    vi: 'Chạy ngang ra khỏi lòng khe, lên chỗ cao. Tuyệt đối không băng qua: có thể còn đợt lũ tiếp theo.',
  },
  opening: { en: 'A mudslide has come down.', vi: 'Đã xảy ra lũ bùn đá.' },
  pictogram: {
    ground: 'M3 45V22L14 6l7 8M45 45V20L35 5l-8 9',
    subject: 'M21 14h6c-3 5 4 7 4 12s9 6 10 13c0 4-3 6-7 6H13c-4 0-7-2-6-6 2-6 14-6 14-12 0-4-4-8 0-13Z',
    lines:
      'M14.6 39a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0 -4.8 0ZM28 37.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0ZM25 24q2 5-1 9M24 41h.1',
  },
  urgency: 'medium',
  leading: [
    oneOf({
      key: 'flow_state',
      label: { en: 'Is it flowing now?', vi: 'Bùn đá còn chảy không?' },
      topic: { en: 'Flow', vi: 'Dòng chảy' },
      answers: [
        { key: 'flowing', en: 'Flowing', vi: 'Đang chảy', danger: 'high' },
        { key: 'surging', en: 'In surges', vi: 'Chảy từng đợt', danger: 'high' },
        { key: 'stopped', en: 'Stopped', vi: 'Đã dừng' },
      ],
    }),
    oneOf({
      key: 'flow_load',
      label: { en: 'What is the heaviest thing it carries?', vi: 'Dòng chảy cuốn theo gì?' },
      topic: { en: 'Carrying', vi: 'Cuốn theo' },
      answers: [
        { key: 'muddy_water', en: 'Only muddy water', vi: 'Chỉ nước đục' },
        { key: 'thick_mud', en: 'Thick mud', vi: 'Bùn đặc' },
        { key: 'boulders', en: 'Boulders and logs', vi: 'Đá tảng, cây gỗ', danger: 'high' },
      ],
    }),
    oneOf({
      key: 'flow_path',
      label: { en: 'Where does it run?', vi: 'Chảy theo lối nào?' },
      topic: { en: 'Path', vi: 'Lối chảy' },
      answers: [
        { key: 'channel', en: 'Along a stream or gully', vi: 'Theo khe, suối' },
        { key: 'open_slope', en: 'Across an open slope', vi: 'Tràn trên sườn dốc' },
      ],
    }),
  ],
  further: [
    oneOf({
      key: 'flow_speed',
      label: { en: 'How fast is it?', vi: 'Chảy nhanh cỡ nào?' },
      topic: { en: 'Speed', vi: 'Tốc độ' },
      answers: [
        { key: 'slow', en: 'Slower than walking', vi: 'Chậm hơn đi bộ' },
        { key: 'fast', en: 'Faster than running', vi: 'Nhanh hơn người chạy', danger: 'critical' },
      ],
    }),
    oneOf({
      key: 'flow_stream',
      label: { en: 'Has the stream changed?', vi: 'Nước suối có gì lạ?' },
      topic: { en: 'Stream', vi: 'Nước suối' },
      answers: [
        { key: 'dropped', en: 'Suddenly dropped', vi: 'Đột ngột cạn', danger: 'high' },
        { key: 'rose', en: 'Suddenly rose or went brown', vi: 'Đột ngột dâng hoặc đục', danger: 'high' },
        { key: 'lake', en: 'A lake is forming', vi: 'Đang ứ thành hồ', danger: 'critical' },
        { key: 'normal', en: 'Normal', vi: 'Bình thường' },
      ],
    }),
    SIZE_QUESTION,
  ],
  presumes: { kind: 'failure', category: 'mudslide', response: 'Evacuate' },
  rules: [
    { when: { flow_path: ['channel', 'open_slope'] }, gives: { setting: 'natural_slope' } },
    { when: { flow_path: ['channel'] }, gives: { event: 'ALLUVION' } },
    { when: { flow_path: ['channel'], flow_load: ['boulders'] }, gives: { category: 'debris_flow' } },
    { when: { flow_load: ['muddy_water'] }, gives: { event: 'FLASH FLOOD' } },
    { when: { flow_state: ['flowing', 'surging'] }, gives: { capUrgency: 'Immediate' } },
  ],
};
