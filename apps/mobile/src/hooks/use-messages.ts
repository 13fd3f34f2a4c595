import type { Catalogue } from '@/messages/define-messages';
import { useLanguage } from '@/store/language';

export const useMessages = <Messages>(catalogue: Catalogue<Messages>): Messages => catalogue[useLanguage()];
