import { route, type Route } from '../access/route';
import { refuse } from '../refusal';

export const systemRoutes: Route[] = [
  route('getHealth', { who: 'public' }, async ({ services: { database, config } }) => {
    await database.reader.selectFrom('installation').select('key').limit(1).execute();
    if (!(await database.hasRoom()))
      refuse('storage_full', "The server's disk is full. Reading works, but nothing can be saved");
    return { status: 'ok' as const, mode: config.mode, privacyUrl: config.billing.privacyUrl };
  }),

  route('listTimeZones', { who: 'user' }, async ({ query }) => {
    // Its tables are large and rarely needed.
    const { timeZonesIn } = await import('../agencies/time-zones');
    return { timeZones: timeZonesIn(query.locale) };
  }),
];
