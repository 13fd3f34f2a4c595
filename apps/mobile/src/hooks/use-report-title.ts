import { PHENOMENA, type PhenomenonType } from '@landslide/domain';
import { useLanguage } from '@/store/language';

/** A report goes by its type, or by the reporter's own name for another sign. */
export function useReportTitle() {
  const language = useLanguage();
  return ({ type, otherText }: { type: PhenomenonType; otherText: string | null }) =>
    type === 'other_instability' && otherText ? otherText : PHENOMENA[type].label[language];
}
