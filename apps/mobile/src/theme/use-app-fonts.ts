import { useFonts } from 'expo-font';
import { FONT_FILES } from './font-files';

/** Whether text can be drawn. A phone would keep the wrong font if it drew before they were in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
