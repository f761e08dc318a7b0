import { checkRoutes } from './check-routes';

checkRoutes(({ endpoint, door }) => endpoint.method !== 'GET' && door.who === 'owner');
