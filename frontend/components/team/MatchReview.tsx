import { groupedByAgent } from '@agency/core/roster/groups';
import { handoutsOfDrafts, pendingMatches, type Drafts } from '@agency/core/team/portal-matches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Button, FailureNotice, Properties, PropertyRow, Sheet, toast } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { matchManagers } from './endpoints';
import { MovePreview } from './MovePreview';

type Props = { drafts: Drafts; onConfirmed: () => void; onClose: () => void };

/** What confirming the matches would do, and the button that does it. */
export function MatchReview({ drafts, onConfirmed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useAgentNames();
  const match = useWrite(matchManagers, { quiet: true });
  const body = { groups: pendingMatches(drafts.groups), matches: pendingMatches(drafts.managers) };
  const handouts = handoutsOfDrafts(drafts);

  async function confirm(): Promise<void> {
    const outcome = await match.run({ body });
    if (!outcome.ok) return;
    toast(outcome.data.moved > 0 ? t('assign.moved', { count: outcome.data.moved }) : t('common.saved'));
    onConfirmed();
    onClose();
  }

  return (
    <Sheet
      title={t('managers.title')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={match.error} />
          <Button label={t('common.confirm')} loading={match.pending} onPress={confirm} />
        </>
      }
    >
      <Properties>
        {[...groupedByAgent([...body.groups, ...body.matches])].map(([agentId, matches]) => (
          <PropertyRow
            key={agentId ?? ''}
            label={matches.map(({ name }) => isolate(name)).join(', ')}
            value={agentId ? nameOf(agentId) : t('managers.noMatch')}
          />
        ))}
      </Properties>
      {handouts.length > 0 && <MovePreview handouts={handouts} />}
    </Sheet>
  );
}
