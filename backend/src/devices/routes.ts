import { route, type Route } from '../access/route';
import { registerDevice } from './devices';

export const devicesRoutes: Route[] = [
  route('registerDevice', { who: 'user' }, async ({ write, session, body }) => {
    await write((writing) => registerDevice(writing, session.user.id, body));
    return {};
  }),
];
