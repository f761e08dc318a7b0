import { confirmsName } from '@agency/core/deletion/confirmation';
import { route, type Route } from '../access/route';
import { wipeDeleted } from '../db/sqlite-erasing';
import { refuse } from '../refusal';
import { deleteAccount } from './accounts';
import { closeAgency, finishDeletions, removeAgency, tablesUsed } from './agencies';

export const deletionRoutes: Route[] = [
  route('deleteAgency', { who: 'owner', plan: 'always' }, async ({ body, scope, services, write }) => {
    const used = await write(async (locked) => {
      if (!confirmsName(body.name, locked.agency.name))
        refuse('name_mismatch', "That is not the agency's name");
      await closeAgency(locked);
      return tablesUsed(locked);
    });
    await removeAgency(services.database, scope.agency.id, used);
    return {};
  }),

  route('deleteAccount', { who: 'user' }, async ({ session, services, write }) => {
    await finishDeletions(services, session.user.id);
    await write((writing) => deleteAccount(writing, session.user));
    await wipeDeleted(services.database, ['users', 'mailLinks', 'devices', 'managerMatches']);
    return {};
  }),
];
