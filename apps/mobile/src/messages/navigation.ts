import { defineMessages } from './define-messages';

export const navigationMessages = defineMessages({
  en: {
    tabs: { index: 'Home', reports: 'Reports', map: 'Map', emergency: 'Emergency' },
    unreadable: 'The reports on this device cannot be opened',
    unreadableDetail:
      'Nothing has been deleted. Free some storage space or restart the device, then try again.',
    call: (number: string) => `In danger? Call ${number}`,
    crashed: 'Something went wrong',
    crashedDetail: 'Your reports are still on this device.',
    notFound: 'There is no such page',
    goHome: 'Go to Home',
  },
  vi: {
    tabs: { index: 'Trang chủ', reports: 'Báo cáo', map: 'Bản đồ', emergency: 'Khẩn cấp' },
    unreadable: 'Không mở được các báo cáo trên máy',
    unreadableDetail: 'Chưa có gì bị xóa. Hãy giải phóng bộ nhớ hoặc khởi động lại máy, rồi thử lại.',
    call: (number) => `Đang gặp nguy hiểm? Gọi ${number}`,
    crashed: 'Đã xảy ra lỗi',
    crashedDetail: 'Báo cáo của bạn vẫn còn trên máy.',
    notFound: 'Không có trang này',
    goHome: 'Về trang chủ',
  },
});
