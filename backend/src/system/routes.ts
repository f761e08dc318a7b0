import { route, type Route } from '../access/route';

export const systemRoutes: Route[] = [
  route('getHealth', { who: 'public' }, async ({ services }) => {
    await services.database.reader.selectFrom('installation').select('key').limit(1).execute();
    return { status: 'ok' as const, mode: services.config.mode };
  }),
];
