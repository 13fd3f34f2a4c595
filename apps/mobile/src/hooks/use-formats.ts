import { commonMessages } from '@/messages/common';
import { useLocale } from '@/store/language';
import { createFormats, type Formats } from '@/utils/formats';
import { useMessages } from './use-messages';

const byLocale = new Map<string, Formats>();

export function useFormats(): Formats {
  const locale = useLocale();
  const words = useMessages(commonMessages);
  const formats = byLocale.get(locale) ?? createFormats(locale, words);
  byLocale.set(locale, formats);
  return formats;
}
