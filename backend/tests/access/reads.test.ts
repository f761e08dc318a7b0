import { expect, test } from 'vitest';
import { ROUTES } from '../../src/server/routes';
import { checkRoutes } from './check-routes';
import { CASES } from './world';

test('every route has an entry that states its door', () => {
  const doors = ROUTES.map(({ name, door }) => [name, { who: door.who, plan: door.plan }]);
  const stated = Object.entries(CASES).map(([name, { who, plan }]) => [name, { who, plan }]);
  expect(Object.fromEntries(stated)).toEqual(Object.fromEntries(doors));
});

checkRoutes(({ endpoint }) => endpoint.method === 'GET');
