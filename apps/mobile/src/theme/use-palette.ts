import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES } from './tokens';

const LIGHT = { ...PALETTES.light, scheme: 'light' } as const;
const DARK = { ...PALETTES.dark, scheme: 'dark' } as const;

export type Palette = typeof LIGHT | typeof DARK;

// One listener for the whole app. In a browser, `useColorScheme` subscribes anew at every render and misses changes.
const listeners = new Set<() => void>();
const readPalette = (): Palette => (Appearance.getColorScheme() === 'dark' ? DARK : LIGHT);
let palette = readPalette();

Appearance.addChangeListener(() => {
  palette = readPalette();
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const usePalette = () => useSyncExternalStore(subscribe, () => palette);
