import { router, type Href } from 'expo-router';

/** Goes there and leaves no screen underneath to go back to. */
export function startOver(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
