const MESSENGER_LINK_CHARACTERS = 300;

/** Each opens a browser, the dialler or a messenger, and none runs code or reads a file. */
const SAFE_SCHEMES = [
  'https://',
  'tel:',
  'sms:',
  'mailto:',
  'whatsapp://',
  'tg://',
  'viber://',
  'line://',
  'weixin://',
  'sgnl://',
  'fb-messenger://',
];

const BARE_ADDRESS = /^[a-z\d-]+(\.[a-z\d-]+)+\/./i;
const SPACE_OR_HIDDEN = /[\s\p{C}]/u;

/** The link to store for what was typed, such as `wa.me/15550100`, or null if it is not safe to open. */
export function messengerLinkOf(typed: string): string | null {
  const trimmed = typed.trim();
  const link = BARE_ADDRESS.test(trimmed) ? `https://${trimmed}` : trimmed;
  if (link.length > MESSENGER_LINK_CHARACTERS || SPACE_OR_HIDDEN.test(link)) return null;
  const scheme = SAFE_SCHEMES.find(
    (safe) => link.toLowerCase().startsWith(safe) && link.length > safe.length,
  );
  return scheme ? scheme + link.slice(scheme.length) : null;
}
