const APP_LINK = /^(?:liveagency:\/\/\/?|exps?:\/\/[^/]+\/--\/)(?=.*#)/;

/** Expo Router drops the fragment of a link in the app's own scheme, and an e-mailed token with it. A path keeps its own. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(APP_LINK, '/');
}
