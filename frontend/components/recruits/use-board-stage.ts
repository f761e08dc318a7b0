import type { Recruit, RecruitStage } from '@agency/core/recruits/api';
import { useEffect, useState } from 'react';

const boards = new Set<(stage: RecruitStage) => void>();

/** Turns the board to where a recruit is whom the reader has just changed. */
export function followRecruit({ stage }: Recruit): void {
  boards.forEach((show) => show(stage));
}

/** The one stage that a phone shows. Only its reader changes it, never another person's edit. */
export function useBoardStage(first: RecruitStage): [RecruitStage, (stage: RecruitStage) => void] {
  const [stage, show] = useState(first);
  useEffect(() => {
    boards.add(show);
    return () => void boards.delete(show);
  }, []);
  return [stage, show];
}
