import { expect, test } from 'vitest';
import { browserApp } from './support/app';
import { sidewaysOverflow, untranslated } from './support/inspect';
import { problemsOnEveryScreen } from './support/tour';

const app = browserApp();

test.each(['de', 'ru', 'ar'])(
  'in %s at 360 points nothing overflows or is left untranslated',
  { timeout: 600_000 },
  async (language) => {
    const problems = await problemsOnEveryScreen(app, { size: 'small', language }, async (page) => [
      ...(await sidewaysOverflow(page)),
      ...(await untranslated(page)),
    ]);
    expect(problems).toEqual([]);
  },
);
