// The server and Expo's development server, both reloading on change. With --lan, a phone can join.
import { networkInterfaces } from 'node:os';
import { ensureInstalled, EXPO_ENV, ROOT } from './steps.mjs';

ensureInstalled();
const { default: concurrently } = await import('concurrently');

const lan = process.argv.includes('--lan');
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address.family === 'IPv4' && !address.internal)?.address;
const host = (lan && lanAddress) || 'localhost';
const { PORT = '4400', APP_PORT = '8081' } = process.env;

const server = {
  name: 'server',
  command: `npx tsx watch --clear-screen=false backend/src/bin/cli.ts serve --api-only ${lan ? '--lan' : ''}`,
  env: { PORT, PUBLIC_URL: `http://${host}:${APP_PORT}` },
};
const app = {
  name: 'app',
  command: `npx expo start frontend --port ${APP_PORT} ${lan ? '--lan' : '--localhost'}`,
  env: {
    EXPO_NO_TELEMETRY: EXPO_ENV.EXPO_NO_TELEMETRY,
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${PORT}`,
  },
};
console.log(
  `The app will be at http://${host}:${APP_PORT}${lan ? `, and for Expo Go at exp://${host}:${APP_PORT}` : ''}`,
);
await concurrently([server, app], {
  cwd: ROOT,
  raw: true,
  killOthersOn: ['failure', 'success'],
}).result.catch(() => {
  process.exitCode = 1;
});
