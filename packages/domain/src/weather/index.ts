import type { Language, Localized } from '../common/language';

/** The WMO 4677 codes that Open-Meteo gives. */
const CONDITIONS: Record<number, Localized> = {
  0: { en: 'Clear sky', vi: 'Trời quang' },
  1: { en: 'Mainly clear', vi: 'Ít mây' },
  2: { en: 'Partly cloudy', vi: 'Có mây' },
  3: { en: 'Overcast', vi: 'Nhiều mây' },
  45: { en: 'Fog', vi: 'Sương mù' },
  48: { en: 'Freezing fog', vi: 'Sương mù đóng băng' },
  51: { en: 'Light drizzle', vi: 'Mưa phùn nhẹ' },
  53: { en: 'Drizzle', vi: 'Mưa phùn' },
  55: { en: 'Dense drizzle', vi: 'Mưa phùn dày' },
  56: { en: 'Light freezing drizzle', vi: 'Mưa phùn băng nhẹ' },
  57: { en: 'Dense freezing drizzle', vi: 'Mưa phùn băng dày' },
  61: { en: 'Light rain', vi: 'Mưa nhỏ' },
  63: { en: 'Moderate rain', vi: 'Mưa vừa' },
  65: { en: 'Heavy rain', vi: 'Mưa to' },
  66: { en: 'Light freezing rain', vi: 'Mưa băng nhẹ' },
  67: { en: 'Heavy freezing rain', vi: 'Mưa băng nặng hạt' },
  71: { en: 'Light snow', vi: 'Tuyết rơi nhẹ' },
  73: { en: 'Moderate snow', vi: 'Tuyết rơi vừa' },
  75: { en: 'Heavy snow', vi: 'Tuyết rơi dày' },
  77: { en: 'Snow grains', vi: 'Tuyết hạt' },
  80: { en: 'Light rain showers', vi: 'Mưa rào nhẹ' },
  81: { en: 'Rain showers', vi: 'Mưa rào' },
  82: { en: 'Violent rain showers', vi: 'Mưa rào rất to' },
  85: { en: 'Light snow showers', vi: 'Mưa tuyết nhẹ' },
  86: { en: 'Heavy snow showers', vi: 'Mưa tuyết dày' },
  95: { en: 'Thunderstorm', vi: 'Dông' },
  96: { en: 'Thunderstorm with hail', vi: 'Dông kèm mưa đá' },
  99: { en: 'Thunderstorm with heavy hail', vi: 'Dông kèm mưa đá lớn' },
};

/** In English, which is how a report stores it. */
export const describeWeather = (wmoCode: number) => CONDITIONS[wmoCode]?.en ?? `WMO code ${wmoCode}`;

/** A stored description in the reader's language, or as it is if it came from elsewhere. */
export function translateWeather(description: string, language: Language): string {
  return Object.values(CONDITIONS).find(({ en }) => en === description)?.[language] ?? description;
}
