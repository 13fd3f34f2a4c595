import { defineMessages } from './define-messages';

export const editingMessages = defineMessages({
  en: {
    discard: 'Discard your changes?',
    discardAction: 'Discard',
    keepEditing: 'Keep editing',
    outOfDate: 'This could not be refreshed, so it may be out of date.',
  },
  vi: {
    discard: 'Bỏ các thay đổi?',
    discardAction: 'Bỏ thay đổi',
    keepEditing: 'Sửa tiếp',
    outOfDate: 'Không cập nhật được, nên nội dung này có thể đã cũ.',
  },
});
