import { LANGUAGES, type Language } from '@landslide/domain';
import { create } from 'zustand';
import { onForegroundChange } from '@/lib/foreground';
import { keyValue } from '@/lib/key-value';
import { deviceLocales } from '@/utils/device-locales';

const CHOICE_KEY = 'pref:language';

export type LanguageChoice = Language | 'device';

interface LanguageState {
  choice: LanguageChoice;
  deviceTags: readonly string[];
  restored: boolean;
  choose: (choice: LanguageChoice) => void;
}

const languageOf = (tag: string | null) => LANGUAGES.find((language) => tag?.split('-')[0] === language);

export const useLanguageStore = create<LanguageState>((set) => ({
  choice: 'device',
  deviceTags: deviceLocales(),
  restored: false,
  choose(choice) {
    set({ choice });
    // If it cannot be stored, the choice still holds until the app closes.
    keyValue.set(CHOICE_KEY, choice).catch(() => undefined);
  },
}));

void keyValue
  .get(CHOICE_KEY)
  .catch(() => null)
  .then((stored) => useLanguageStore.setState({ choice: languageOf(stored) ?? 'device', restored: true }));

// Android keeps the app running while its language is changed in the system settings.
onForegroundChange(() => useLanguageStore.setState({ deviceTags: deviceLocales() }));

function currentLanguage({ choice, deviceTags }: LanguageState): Language {
  return choice === 'device' ? (deviceTags.map(languageOf).find(Boolean) ?? 'en') : choice;
}

export const useLanguage = () => useLanguageStore(currentLanguage);

/** The language with the device's region for it, which decides how dates and numbers are written. */
export const useLocale = () =>
  useLanguageStore((state) => {
    const language = currentLanguage(state);
    return state.deviceTags.find((tag) => languageOf(tag) === language) ?? language;
  });
