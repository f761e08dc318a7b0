import { expectPage, settled } from './pages';
import { everyScreen } from './screens';

/** As the browser's own Back and Forward do, which spares loading the app again. */
async function moveTo(page, url) {
  await page.evaluate((address) => {
    for (const main of document.querySelectorAll('[role=main]')) main.dataset.left = '';
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await expectPage(page.locator('[data-left]:visible')).toHaveCount(0);
}

/** Opens every screen, and gathers what `inspect` finds on each. */
export async function problemsOnEveryScreen(app, device, inspect) {
  const pages = {};
  const problems = [];
  for (const { who, as, url } of await everyScreen(app.server)) {
    if (pages[who]) await moveTo(pages[who], url);
    const page = (pages[who] ??= await app.open(url, { ...device, as }));
    await settled(page);
    problems.push(...(await inspect(page)).map((problem) => `${who} ${url} ${problem}`));
  }
  return problems;
}
