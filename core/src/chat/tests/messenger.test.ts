import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkWithDraft, messengerLinkOf } from '../messenger';

test.each([
  ['https://wa.me/15550100', 'https://wa.me/15550100'],
  ['  t.me/luna_live ', 'https://t.me/luna_live'],
  ['Https://ig.me/m/Luna', 'https://ig.me/m/Luna'],
  ['tg://resolve?domain=luna_live', 'tg://resolve?domain=luna_live'],
  ['tel:+15550100', 'tel:+15550100'],
])('%s is stored as %s', (typed, link) => {
  expect(messengerLinkOf(typed)).toBe(link);
});

test.each([
  '',
  'https://',
  '@luna',
  'luna.live',
  'http://example.com/luna',
  'javascript:alert(1)',
  'java\nscript:alert(1)',
  'data:text/html,hello',
  'file:///notes.txt',
  'intent://scan/#Intent;end',
  'https://example.com/two words',
  'https://example.com/\u202eanul',
  `https://example.com/${'a'.repeat(300)}`,
])('%j is refused', (typed) => {
  expect(messengerLinkOf(typed)).toBeNull();
});

test('a stored link is accepted again unchanged', () => {
  const typed = fc.tuple(fc.constantFrom('', 'https://', 'TEL:', 'wa.me/'), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(typed, (parts) => {
      const link = messengerLinkOf(parts.join(''));
      expect(link && messengerLinkOf(link)).toBe(link);
    }),
  );
});

test.each([
  ['https://wa.me/15550100?text=old', 'https://wa.me/15550100?text=50%25%20%26%20more'],
  ['whatsapp://send?phone=15550100', 'whatsapp://send?phone=15550100&text=50%25%20%26%20more'],
  ['https://t.me/luna_live#top', 'https://t.me/luna_live?text=50%25%20%26%20more'],
  ['tel:+15550100', 'sms:+15550100?body=50%25%20%26%20more'],
  ['https://ig.me/m/luna', null],
])('%s with a draft is %s', (link, opened) => {
  expect(linkWithDraft(link, '50% & more')).toBe(opened);
});
