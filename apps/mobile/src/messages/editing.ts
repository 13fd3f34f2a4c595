import { defineMessages } from './define-messages';

export const editingMessages = defineMessages({
  en: { discard: 'Discard your changes?', discardAction: 'Discard', keepEditing: 'Keep editing' },
  vi: { discard: 'Bỏ các thay đổi?', discardAction: 'Bỏ thay đổi', keepEditing: 'Sửa tiếp' },
});
