// The real backend with every listed screen seeded, in a process of its own until its parent lets go.
import { startTestServer } from '../../../backend/tests/support/server';
import { everyScreen } from '../../../e2e/support/screens';

const server = await startTestServer();
const visits = (await everyScreen(server)).map(({ who, as, url }) => ({
  who,
  url,
  token: as?.token,
  membershipId: as?.membershipId,
}));
process.send({ url: server.url, visits });
process.on('disconnect', () => server.close().then(() => process.exit()));
