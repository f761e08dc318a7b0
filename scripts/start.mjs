// `live-agency` for a checkout: makes what is missing, then runs the command line with the same arguments.
import { ensureServerBuilt, ensureWebBuilt, SERVER_BUNDLE } from './builds.mjs';
import { ensureInstalled } from './steps.mjs';

const args = process.argv.slice(2);
const servesWeb = args.every((argument) => ['serve', '--lan'].includes(argument));

ensureInstalled();
await ensureServerBuilt();
if (servesWeb) await ensureWebBuilt();
await import(`../${SERVER_BUNDLE}`);
