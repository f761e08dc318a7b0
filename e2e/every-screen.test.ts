import { expect, test } from 'vitest';
import { browserApp, settled } from './support/app';
import { clippedWhenEnlarged, seriousViolations, sidewaysOverflow, untranslated } from './support/inspect';
import { problemsOnEveryScreen } from './support/tour';

const app = browserApp();
const LONG = { timeout: 600_000 };

test('on a phone axe finds nothing serious, and large text does not clip', LONG, async () => {
  const problems = await problemsOnEveryScreen(app, { size: 'phone' }, async (page) => [
    ...(await seriousViolations(page)),
    ...(await clippedWhenEnlarged(page, 1.5)),
    ...(await sidewaysOverflow(page)),
  ]);
  expect(problems).toEqual([]);
});

test('on a laptop axe finds nothing serious', LONG, async () => {
  expect(await problemsOnEveryScreen(app, { size: 'laptop' }, seriousViolations)).toEqual([]);
});

test('the inspections notice what they look for', async () => {
  const page = await app.open('/register', { size: 'small' });
  await settled(page);
  await page.getByRole('heading').evaluate((title) => {
    title.textContent = 'auth.register';
    title.style.cssText = 'min-width: 500px';
  });
  await page.getByText('Your name').evaluate((label) => (label.style.color = '#ccc'));
  await page.getByRole('button', { name: 'Create account' }).evaluate((button) => {
    button.style.cssText =
      'min-height: 0; height: 12px; justify-content: flex-start; align-items: flex-start';
  });
  expect(await sidewaysOverflow(page)).toEqual(['overflows: auth.register']);
  expect(await untranslated(page)).toEqual(['untranslated: auth.register']);
  expect(await seriousViolations(page)).toEqual([expect.stringContaining('color-contrast')]);
  expect(await clippedWhenEnlarged(page, 1.5)).toEqual(['clipped: Create account']);
});
