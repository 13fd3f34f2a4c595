import { dialable } from '@landslide/domain';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showWebsite } from './show-website';

// Asking `canOpenURL` first would answer no on Android 11 and later, even with a dialer present.
const opened = (opening: Promise<unknown>) =>
  opening.then(
    () => true,
    () => false,
  );

export const dial = (phone: string) => opened(openURL(`tel:${dialable(phone)}`));

export function composeSms(phone: string, text: string) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return opened(openURL(`sms:${dialable(phone)}${separator}body=${encodeURIComponent(text)}`));
}

export const openWebsite = (url: string) => opened(showWebsite(url));
