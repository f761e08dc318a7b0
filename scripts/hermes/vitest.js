// As much of Vitest as the rules' tests use, for an engine that cannot run Vitest itself. The matchers are its own.
import {
  JestAsymmetricMatchers,
  JestChaiExpect,
  JestExtend,
  GLOBAL_EXPECT,
  ASYMMETRIC_MATCHERS_OBJECT,
} from '@vitest/expect';
import * as chai from 'chai';

for (const plugin of [JestExtend, JestChaiExpect, JestAsymmetricMatchers]) chai.use(plugin);

export const expect = Object.assign(
  (value, message) => chai.expect(value, message),
  chai.expect,
  globalThis[ASYMMETRIC_MATCHERS_OBJECT],
);
globalThis[GLOBAL_EXPECT] = expect;

function withEach(declare) {
  const each = (rows) => (name, body) =>
    rows.forEach((row, index) =>
      declare(`${name} (${index})`, () => (rows.every(Array.isArray) ? body(...row) : body(row))),
    );
  return Object.assign(declare, { each });
}

export const describe = withEach((_name, body) => body());

/** Runs at once, and prints a line of JSON. */
export const test = withEach((name, ...rest) => {
  try {
    rest[rest.length - 1]();
    print(JSON.stringify({ name }));
  } catch (error) {
    print(JSON.stringify({ name, error: `${error.message} ${error.cause?.message ?? ''}` }));
  }
});
test.runIf = (wanted) => (wanted ? test : withEach(() => {}));
