import { useColorScheme } from 'react-native';
import { PALETTES } from './tokens';

const LIGHT = { ...PALETTES.light, scheme: 'light' } as const;
const DARK = { ...PALETTES.dark, scheme: 'dark' } as const;

export type Palette = typeof LIGHT | typeof DARK;

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);
