import type { Position } from '../common/distance';
import type { Language } from '../common/language';
import { cleanText } from '../common/text';
import type { Observed } from '../phenomena/answers';
import { PHENOMENA } from '../phenomena/catalogue';
import { suggestUrgency } from '../phenomena/suggested-urgency';
import type { PhenomenonType } from '../report/kinds';

const CALL_FOR_HELP = { en: 'Help needed', vi: 'Cần cứu hộ' };

/** Five decimals are about a metre. */
const DECIMALS = 5;

/** A text message for rescuers. Coordinates keep a decimal point in every language, as map apps expect. */
export function rescueText(
  {
    type,
    observations,
    position,
    placeName,
  }: Observed<PhenomenonType | null> & { position: Position | null; placeName: string },
  language: Language,
): string {
  return [
    CALL_FOR_HELP[language],
    type && PHENOMENA[type].label[language],
    type && suggestUrgency({ type, observations }, language).reason,
    cleanText(placeName),
    position && `GPS ${position.lat.toFixed(DECIMALS)}, ${position.lng.toFixed(DECIMALS)}`,
  ]
    .filter(Boolean)
    .join('. ');
}
