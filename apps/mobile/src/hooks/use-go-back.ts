import { router, type Href } from 'expo-router';

/** A screen opened by a link or a reload has nothing behind it, and leads to `fallback`. */
export function useGoBack(fallback: Href = '/') {
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
