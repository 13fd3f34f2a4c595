import { LIMITS } from '@landslide/domain';
import { defineMessages } from './define-messages';

const MAX = LIMITS.photosPerReport;

export const formPhotoMessages = defineMessages({
  en: {
    photos: 'Photos',
    count: (count: number) => `${count} of ${MAX}`,
    camera: 'Camera',
    library: 'Library',
    photo: (number: number) => `Photo ${number}`,
    remove: (number: number) => `Remove photo ${number}`,
    preparing: 'Preparing a photo',
    full: `A report holds at most ${MAX} photos. Remove one to add another.`,
    leftOut: {
      damaged: 'A photo could not be read and was left out. Try another.',
      too_large: 'A photo is still over 5 MB after shrinking and was left out. Try another.',
      not_stored: 'A photo could not be stored and was left out. Free some storage space and add it again.',
      no_room: `Only ${MAX} photos fit, so the rest were left out.`,
    },
    denied: {
      camera: 'The camera is not allowed. You can still pick photos from the library.',
      library: 'The photo library is not allowed. You can still use the camera.',
    },
    unavailable: {
      camera: 'The camera did not start. You can still pick photos from the library.',
      library: 'The photo library did not open. You can still use the camera.',
    },
  },
  vi: {
    photos: 'Ảnh',
    count: (count) => `${count}/${MAX}`,
    camera: 'Chụp ảnh',
    library: 'Thư viện',
    photo: (number) => `Ảnh ${number}`,
    remove: (number) => `Bỏ ảnh ${number}`,
    preparing: 'Đang xử lý ảnh',
    full: `Mỗi báo cáo có tối đa ${MAX} ảnh. Hãy bỏ một ảnh để thêm ảnh khác.`,
    leftOut: {
      damaged: 'Một ảnh không đọc được nên chưa được thêm. Hãy thử ảnh khác.',
      too_large: 'Một ảnh vẫn quá 5 MB sau khi thu nhỏ nên chưa được thêm. Hãy thử ảnh khác.',
      not_stored: 'Một ảnh không lưu được. Hãy giải phóng bộ nhớ rồi thêm lại.',
      no_room: `Chỉ thêm được ${MAX} ảnh, các ảnh còn lại chưa được thêm.`,
    },
    denied: {
      camera: 'Chưa có quyền dùng máy ảnh. Bạn vẫn chọn được ảnh từ thư viện.',
      library: 'Chưa có quyền mở thư viện ảnh. Bạn vẫn dùng được máy ảnh.',
    },
    unavailable: {
      camera: 'Không mở được máy ảnh. Bạn vẫn chọn được ảnh từ thư viện.',
      library: 'Không mở được thư viện ảnh. Bạn vẫn dùng được máy ảnh.',
    },
  },
});
