import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { loadConfig, SetupError } from '../config/config';
import { startServer } from '../server/start';

/** The same from `backend/src/bin` and from the bundle in `backend/dist/bin`. */
const WEB_DIR = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));

export async function serve({ apiOnly = false, lan = false }): Promise<void> {
  const config = loadConfig(process.env, { lan });
  if (!apiOnly && !existsSync(WEB_DIR))
    throw new SetupError('The web app is not built. Run `npm run build`.');
  const server = await startServer(config, { webDir: apiOnly ? undefined : WEB_DIR });
  server.jobs.start();

  if (config.mode === 'local') {
    console.log(`\nReady: ${server.url}${apiOnly ? '/api' : ''}`);
    const mail = config.smtpUrl ? 'sent over SMTP' : 'printed here';
    const data = config.databaseUrl ? 'PostgreSQL' : config.dataDir;
    console.log(`Local mode: plans are free and e-mails are ${mail}. Data is in ${data}`);
    if (lan) console.log('Anyone on this network can open it.');
  }
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // A terminal and npm each pass on the same Ctrl-C.
      closing ??= server.close().then(() => process.exit(0));
    });
  }
}
