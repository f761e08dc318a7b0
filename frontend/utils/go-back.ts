import { router, type Href } from 'expo-router';

/** A screen that was opened by its address has no history, and leads to `fallback` instead. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
