import type { WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { requireAgent } from '../agencies/members';
import { flag } from '../db/flag';
import { pushChange } from '../live/push';

export async function setDeputy(scope: WriteScope, agentId: string, isDeputy: boolean): Promise<void> {
  const deputy = flag(isDeputy);
  if ((await requireAgent(scope, agentId, 'active')).deputy === deputy) return;
  await scope.db.updateTable('memberships').set({ deputy }).where('id', '=', agentId).execute();
  await logActivity(scope, isDeputy ? 'deputy_named' : 'deputy_ended', { memberId: agentId });
  pushChange(scope, ['agency', 'team'], { memberIds: [agentId] });
}
