import { clientFor } from '../support/client';
import { setCover } from './world';

export const IN = 'let in';
export const marksOf = (side) => [...Object.values(side.mark), side.owner.inviteCode];

const keptFrom = (side, ...parts) => [...parts.map((part) => side.mark[part]), side.owner.inviteCode];
const everything = ({ ours, theirs }) => [...marksOf(ours), ...marksOf(theirs)];
const outsider = ({ who }) => ({ public: IN, user: IN, key: '401 unauthorized' })[who] ?? '403 no_membership';
const insider = ({ who }) => (who === 'key' ? '401 unauthorized' : IN);
const asAgent = (entry) => (['owner', 'uploader'].includes(entry.who) ? '403 forbidden' : insider(entry));
const namesAgentsRecord = ({ foreign, who }) => foreign === 'agent' && ['member', 'uploader'].includes(who);
const asOtherAgent = (entry) =>
  asAgent(entry) === IN && namesAgentsRecord(entry) ? '404 not_found' : asAgent(entry);
const isAboutRecruits = ({ path }) => path.startsWith('/recruits');

/** What an agent with no creators of their own must not see. */
const everyCreator = ({ ours, theirs }) => [
  ...keptFrom(ours, 'agent', 'otherAgent', 'owner'),
  ...[ours.creatorId, ours.otherCreatorId, ours.unassignedCreatorId],
  ...marksOf(theirs),
];

const othersCreators = ({ ours, theirs }) => [
  ...keptFrom(ours, 'otherAgent', 'owner'),
  ...[ours.otherCreatorId, ours.unassignedCreatorId],
  ...marksOf(theirs),
];

const covering =
  (when) =>
  async ({ ours }) => {
    await setCover(ours, when);
    return ours.cover;
  };

/** For each kind of caller: who they are, the answer they must get, and the text they must never see. */
export const CALLERS = {
  'signed out': {
    of: ({ server }) => server.anonymous,
    expected: ({ who }) => (who === 'public' ? IN : '401 unauthorized'),
    hidden: everything,
  },
  'a user with no agency': { of: (world) => world.loner, expected: outsider, hidden: everything },
  'a removed agent': { of: ({ ours }) => ours.removedAgent, expected: outsider, hidden: everything },
  "a stranger naming the owner's membership": {
    of: ({ server, ours, theirs }) => ({
      ...theirs.owner,
      ...clientFor(server, { token: theirs.owner.token, membershipId: ours.owner.membershipId }),
    }),
    expected: outsider,
    hidden: ({ ours }) => marksOf(ours),
  },
  "another agency's owner": {
    of: ({ theirs }) => theirs.owner,
    expected: (entry) => (entry.foreign ? '404 not_found' : insider(entry)),
    hidden: ({ ours }) => marksOf(ours),
  },
  'another agent': {
    of: ({ ours }) => ours.otherAgent,
    expected: asOtherAgent,
    hidden: ({ ours, theirs }) => [...keptFrom(ours, 'agent', 'owner'), ours.creatorId, ...marksOf(theirs)],
  },
  'a covering agent, the day before': { of: covering('ahead'), expected: asOtherAgent, hidden: everyCreator },
  'a covering agent': {
    of: covering('today'),
    expected: (entry, endpoint) =>
      entry.covering ?? (isAboutRecruits(endpoint) ? asOtherAgent : asAgent)(entry),
    hidden: (world, endpoint) => [
      ...(isAboutRecruits(endpoint) || endpoint.path === '/bonus' ? everyCreator : othersCreators)(world),
      world.ours.recruitId,
    ],
  },
  'a covering agent, the day after': { of: covering('over'), expected: asOtherAgent, hidden: everyCreator },
  'a deputy': {
    of: ({ ours }) => ours.deputy,
    expected: (entry) => asOtherAgent(entry.who === 'uploader' ? { ...entry, who: 'member' } : entry),
    hidden: everyCreator,
  },
  'the assigned agent': { of: ({ ours }) => ours.agent, expected: asAgent, hidden: othersCreators },
  'the owner viewing as the agent': {
    of: ({ server, ours: { owner, agent } }) => ({
      ...agent,
      ...clientFor(server, {
        token: owner.token,
        membershipId: owner.membershipId,
        viewAs: agent.membershipId,
      }),
    }),
    expected: (entry, { method }) =>
      entry.who === 'member' && method !== 'GET' ? '403 view_only' : asAgent(entry),
    hidden: ({ ours, theirs }) => [ours.mark.otherAgent, ours.mark.owner, ...marksOf(theirs)],
  },
  'the owner': { of: ({ ours }) => ours.owner, expected: insider, hidden: ({ theirs }) => marksOf(theirs) },
};
