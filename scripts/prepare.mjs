// npm runs this after an install in the checkout, and before it packs or installs from a git URL.
import { installStamp } from './steps.mjs';

installStamp().save();
if (!process.env.INSTALL_ONLY) await import('./build.mjs');
