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

export const PHONE_MESSENGERS = ['whatsapp', 'telegram', 'sms'] as const;
export type PhoneMessenger = (typeof PHONE_MESSENGERS)[number];

/** `number` is in international form, such as +447700900123. */
export function linkToNumber(number: string, via: PhoneMessenger): string {
  if (via === 'whatsapp') return `https://wa.me/${number.slice(1)}`;
  return via === 'telegram' ? `https://t.me/${number}` : `sms:${number}`;
}

/** The links that can carry a draft, and the parameter that holds it. */
const DRAFT_PARAMETERS: [RegExp, string][] = [
  [/^(https:\/\/(wa\.me\/\+?\d|api\.whatsapp\.com\/send)|whatsapp:\/\/send)/i, 'text'],
  [/^(https:\/\/t\.me\/|tg:\/\/resolve)/i, 'text'],
  [/^(sms|mailto):/, 'body'],
];

/** The link that opens the chat with `draft` ready to send, or null if its messenger takes no text. */
export function linkWithDraft(link: string, draft: string): string | null {
  const [address = '', query = ''] = link.replace(/^tel:/, 'sms:').replace(/#.*/, '').split('?');
  const name = DRAFT_PARAMETERS.find(([form]) => form.test(address))?.[1];
  if (!name) return null;
  const kept = query.split('&').filter((pair) => pair !== '' && !pair.startsWith(`${name}=`));
  return `${address}?${[...kept, `${name}=${encodeURIComponent(draft)}`].join('&')}`;
}
