import { openSettings } from 'expo-linking';

/** Null where an app cannot open its own permission settings. */
export const openSystemSettings: (() => void) | null = () => void openSettings();
