import { rosterOf } from '../../backend/tests/imports/exports';
import { reading, seedAgency, seedCreators } from '../../backend/tests/support/seed';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const cell = (page, handle, measure = 'Target') =>
  page.getByRole('textbox', { name: `${measure} for ${handle}`, exact: true });
export const total = (page) => page.getByTestId('agency-target');
export const targetsOf = async (owner, month?) =>
  Object.fromEntries(
    Object.values(await rosterOf(owner, month)).map(({ handle, target }) => [handle, target]),
  );

export async function smallAgency(app) {
  const owner = await seedAgency(app.server);
  const earned = (diamonds) => [reading('2027-03-31', 2 * diamonds), reading('2027-04-10', diamonds)];
  const [ana] = await seedCreators(app.server, owner, [
    { handle: 'ana', target: 20_000, readings: earned(10_000) },
    { handle: 'bo', readings: earned(5000) },
    { handle: 'cy', target: 9000, readings: earned(1000) },
  ]);
  const setAna = (diamondsTarget) =>
    owner.call('setTargets', { body: { month: '2027-04', targets: [{ creatorId: ana, diamondsTarget }] } });
  return { owner, setAna };
}
