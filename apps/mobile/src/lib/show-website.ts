import { openBrowserAsync } from 'expo-web-browser';

export async function showWebsite(url: string): Promise<void> {
  await openBrowserAsync(url);
}
