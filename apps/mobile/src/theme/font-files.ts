import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { FONTS } from './tokens';

export const FONT_FILES = {
  [FONTS.regular]: Fraunces_400Regular,
  [FONTS.semi]: Fraunces_600SemiBold,
  [FONTS.strong]: Fraunces_700Bold,
  [FONTS.mono]: IBMPlexMono_500Medium,
};
