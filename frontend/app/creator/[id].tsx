import type { ReactElement } from 'react';
import { CreatorThread } from '@/components/chat/CreatorThread';
import { NotesTab } from '@/components/coaching/NotesTab';
import type { CreatorParts, PageCardsProps } from '@/components/creators/CreatorDetail';
import { CreatorScreen } from '@/components/creators/CreatorScreen';
import { RecordActions } from '@/components/imports/RecordActions';
import { MilestonesCard } from '@/components/milestones/MilestonesCard';
import { TargetHistory } from '@/components/targets/TargetHistory';
import { TargetSheet } from '@/components/targets/TargetSheet';
import { AssignmentCard } from '@/components/team/AssignmentCard';
import { TierHistoryCard } from '@/components/tier-history/TierHistoryCard';
import { useAgency } from '@/hooks/use-agency';

function SideCards({ creator, page, isCurrent }: PageCardsProps): ReactElement {
  const { isOwner } = useAgency();
  return (
    <>
      {isOwner && isCurrent && <AssignmentCard creator={creator} />}
      <MilestonesCard milestones={page.milestones} today={page.today} />
      <TierHistoryCard months={page.tierHistory} />
      <TargetHistory changes={page.targetChanges} />
      <RecordActions creator={creator} />
    </>
  );
}

const PARTS: CreatorParts = { TargetSheet, SideCards, Chat: CreatorThread, Notes: NotesTab };

export default function CreatorRoute(): ReactElement {
  return <CreatorScreen parts={PARTS} />;
}
