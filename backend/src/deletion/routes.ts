import { confirmsName } from '@agency/core/deletion/confirmation';
import { route, type Route } from '../access/route';
import { refuse } from '../refusal';
import { deleteAccount } from './accounts';

export const deletionRoutes: Route[] = [
  route('deleteAgency', { who: 'owner', plan: 'always' }, ({ body, write }) =>
    write(async ({ db, agency }) => {
      if (!confirmsName(body.name, agency.name)) refuse('name_mismatch', "That is not the agency's name");
      // Every table's foreign key cascades from this row.
      await db.deleteFrom('agencies').where('id', '=', agency.id).execute();
      return {};
    }),
  ),

  route('deleteAccount', { who: 'user' }, async ({ session, write }) => {
    await write((writing) => deleteAccount(writing, session.user));
    return {};
  }),
];
