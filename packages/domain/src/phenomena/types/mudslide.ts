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
    ground: 'M3 21c9 7 14 24 30 24H3Z',
    subject: 'M3 8c5 0 5 5 9 6s4 6 8 7 4 6 8 6 5 3 8 3c5 0 5 4 6 7 4 1 4 8 0 8h-9C17 45 12 28 3 21Z',
    lines:
      'M29.4 37a2.6 2.6 0 1 0 5.2 0a2.6 2.6 0 1 0 -5.2 0ZM8 18l4 4M17 26q2 5 6 8M39 40h.1M22 6l-2 5M30 5l-2 5M38 4l-2 5M30 15l-2 5M38 14l-2 5M45 13l-2 5',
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
