import { defineMessages } from './define-messages';

export const phenomenaMessages = defineMessages({
  en: { fieldNote: 'Field note', danger: 'Danger' },
  vi: { fieldNote: 'Ghi nhận hiện trường', danger: 'Nguy hiểm' },
});
