import { expect, test } from 'vitest';
import { browserApp, settled } from './support/app';
import { clippedWhenEnlarged, seriousViolations, sidewaysOverflow, untranslated } from './support/inspect';
import { everyScreen } from './support/screens';

const app = browserApp();
const LONG = { timeout: 600_000 };

/** Opens every screen, and gathers what `inspect` finds on each. */
async function problemsOnEveryScreen(device, inspect) {
  const pages = {};
  const problems = [];
  for (const { who, as, url } of await everyScreen(app.server)) {
    const page = (pages[who] ??= await app.device({ ...device, as }));
    await page.goto(url);
    await settled(page);
    problems.push(...(await inspect(page)).map((problem) => `${who} ${url} ${problem}`));
  }
  return problems;
}

test.each(['de', 'ru', 'ar'])(
  'in %s at 360 points nothing overflows or is left untranslated',
  LONG,
  async (language) => {
    const problems = await problemsOnEveryScreen({ size: 'small', language }, async (page) => [
      ...(await sidewaysOverflow(page)),
      ...(await untranslated(page)),
    ]);
    expect(problems).toEqual([]);
  },
);

test('on a phone axe finds nothing serious, and large text does not clip', LONG, async () => {
  const problems = await problemsOnEveryScreen({ size: 'phone' }, async (page) => [
    ...(await seriousViolations(page)),
    ...(await clippedWhenEnlarged(page, 1.5)),
    ...(await sidewaysOverflow(page)),
  ]);
  expect(problems).toEqual([]);
});

test('on a laptop axe finds nothing serious', LONG, async () => {
  expect(await problemsOnEveryScreen({ size: 'laptop' }, seriousViolations)).toEqual([]);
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
