import type { Team } from '@agency/core/team/api';
import type { PortalName } from '@agency/core/team/assignments-api';
import { previewHandouts } from '@agency/core/team/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Loaded, Properties, PropertyRow, Sheet, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useCall } from '@/hooks/use-call';
import { agentNamer } from '@/components/members/names';
import { WorkloadPreview } from './WorkloadPreview';

/** A manager with the agent that the screen shows for them, confirmed or not. */
export type Draft = PortalName & { chosenId: string | null };

type Props = { team: Team; drafts: Draft[]; onClose: () => void };

/** What confirming the matches would do, and the button that does it. */
export function MatchReview({ team, drafts, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const roster = useCall('listCreators');
  const match = useAction('matchManagers', { quiet: true });
  const nameOf = agentNamer(t, team);
  const handouts = drafts.map(({ chosenId, waitingIds }) => ({ agentId: chosenId, creatorIds: waitingIds }));

  async function confirm(): Promise<void> {
    const matches = drafts.map(({ name, chosenId }) => ({ name, agentId: chosenId }));
    const outcome = await match.run({ body: { matches } });
    if (!outcome.ok) return;
    toast(outcome.data.moved > 0 ? t('assign.moved', outcome.data) : t('common.saved'));
    onClose();
  }

  return (
    <Sheet
      title={t('managers.title')}
      onClose={onClose}
      footer={<Button label={t('common.confirm')} loading={match.pending} onPress={confirm} />}
    >
      <FailureNotice error={match.error} />
      <Properties>
        {drafts.map(({ name, chosenId }) => (
          <PropertyRow key={name} label={name} value={chosenId ? nameOf(chosenId) : t('managers.noMatch')} />
        ))}
      </Properties>
      <Loaded query={roster}>
        {({ creators }) => <WorkloadPreview team={team} changes={previewHandouts(creators, handouts)} />}
      </Loaded>
    </Sheet>
  );
}
