import type { Migration } from '../schema';
import { up as accounts } from './001-accounts';
import { up as agencies } from './002-agencies';
import { up as figures } from './003-figures';
import { up as billing } from './004-billing';
import { up as imports } from './005-imports';
import { up as portal } from './006-portal';
import { up as targets } from './007-targets';
import { up as team } from './008-team';
import { up as bonus } from './009-bonus';
import { up as today } from './010-today';
import { up as recruits } from './011-recruits';
import { up as chat } from './012-chat';
import { up as coaching } from './013-coaching';
import { up as bulkWrites } from './014-bulk-writes';
import { up as ledger } from './015-ledger';
import { up as standings } from './016-standings';
import { up as sources } from './017-sources';
import { up as measures } from './018-measures';
import { up as cover } from './019-cover';
import { up as mornings } from './020-mornings';
import { up as safety } from './021-safety';
import { up as doubts } from './022-doubts';
import { up as pendingBatches } from './023-pending-batches';

/** Applied in order of name. A released migration is never edited: add the next number. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-agencies': agencies,
  '003-figures': figures,
  '004-billing': billing,
  '005-imports': imports,
  '006-portal': portal,
  '007-targets': targets,
  '008-team': team,
  '009-bonus': bonus,
  '010-today': today,
  '011-recruits': recruits,
  '012-chat': chat,
  '013-coaching': coaching,
  '014-bulk-writes': bulkWrites,
  '015-ledger': ledger,
  '016-standings': standings,
  '017-sources': sources,
  '018-measures': measures,
  '019-cover': cover,
  '020-mornings': mornings,
  '021-safety': safety,
  '022-doubts': doubts,
  '023-pending-batches': pendingBatches,
};
