import { ensureServerBuilt, ensureWebBuilt } from './builds.mjs';
import { ensureInstalled } from './steps.mjs';

ensureInstalled();
await ensureServerBuilt();
await ensureWebBuilt();
