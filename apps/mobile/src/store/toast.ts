import Toast from 'react-native-toast-message';
import type { Tone } from '@/theme/tokens';

export interface ToastContent {
  title: string;
  message?: string;
  tone?: Tone;
}

const SHOWN_MS = 4000;
const FAILURE_SHOWN_MS = 8000;

export function showToast(content: ToastContent) {
  Toast.show({ props: content, visibilityTime: content.tone === 'red' ? FAILURE_SHOWN_MS : SHOWN_MS });
}
