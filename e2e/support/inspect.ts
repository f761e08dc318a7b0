import AxeBuilder from '@axe-core/playwright';
import { labelsOf } from './labels';

const en = labelsOf('en');
/** Text or controls that reach past the window, unless they are in something that scrolls sideways. */
export function sidewaysOverflow(page) {
  return page.evaluate(() => {
    const scrollsSideways = (node) =>
      node !== null &&
      (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
    const hasText = (node) => [...node.childNodes].some((child) => child.nodeType === Node.TEXT_NODE);
    return [...document.querySelectorAll('#root *')]
      .filter((node) => (hasText(node) || node.matches('input, textarea, button')) && node.checkVisibility())
      .filter((node) => !node.closest('[aria-hidden=true]') && !scrollsSideways(node))
      .filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((node) => `overflows: ${node.textContent || node.ariaLabel}`);
  });
}

const LEFTOVER = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-zA-Z_][\\w.]*|\\{\\{.*?\\}\\}|\\bundefined\\b|\\bNaN\\b`,
  'g',
);

/** Everything a person reads or a screen reader says. */
export function wordsOn(page): Promise<string[]> {
  return page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((node) => node.ariaLabel),
    ...[...document.querySelectorAll('[placeholder]')].map((node) => node.placeholder),
  ]);
}

/** Keys and placeholders shown in place of a label or a value. */
export async function untranslated(page) {
  return ((await wordsOn(page)).join('\n').match(LEFTOVER) ?? []).map((key) => `untranslated: ${key}`);
}

/** Runs in the page. A browser draws text that is outside a `Text`, where a phone raises an error. */
export function refuseBareText() {
  new MutationObserver((changes) => {
    for (const added of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
      const texts = document.createTreeWalker(added, NodeFilter.SHOW_TEXT);
      for (let node = added; node; node = texts.nextNode()) {
        const holder = node.nodeType === Node.TEXT_NODE && node.parentElement;
        if (holder && holder.matches('div[class^=css-]:not([dir=auto], [dir=auto] *)'))
          reportError(new Error(`Text outside a Text: ${JSON.stringify(node.textContent)}`));
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

export async function seriousViolations(page) {
  // Axe judges no contrast under another element, and the toasts' clear layer lies over the whole window.
  const toast = '[data-testid=toastAnimatedContainer]';
  await page.addStyleTag({
    content: `div:has(> ${toast}) { visibility: hidden } ${toast} { visibility: visible }`,
  });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [first] }) => `${id}: ${first.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

/** Enlarges every text as a phone's setting does, and finds what no longer fits the box that holds it. */
export function clippedWhenEnlarged(page, scale: number) {
  return page.evaluate((scale) => {
    const texts = [...document.querySelectorAll('#root [dir=auto]')].filter(
      (node) => node.textContent && node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
    const sizes = texts.map((node) =>
      ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(node)[name]) * scale),
    );
    texts.forEach((node, index) =>
      Object.assign(node.style, { fontSize: `${sizes[index][0]}px`, lineHeight: `${sizes[index][1]}px` }),
    );
    const fits = (node, holder) =>
      node.getBoundingClientRect().bottom <= holder.getBoundingClientRect().bottom + 2;
    return texts
      .filter((node) => !fits(node, node.closest('button, [role=tab]') ?? node.parentElement))
      .map((node) => `clipped: ${node.textContent}`);
  }, scale);
}
