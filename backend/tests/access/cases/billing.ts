import { randomUUID } from 'node:crypto';

const receipt = () => ({ body: { store: 'local', receipt: `10:${randomUUID()}:renews` } });

export async function seed(_world, side) {
  await side.owner.call('verifySubscription', receipt());
}

export const cases = {
  getSubscription: { who: 'owner', plan: 'always' },
  verifySubscription: { who: 'owner', plan: 'always', input: receipt },
};
