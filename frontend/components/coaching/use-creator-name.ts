import { useRoster } from '@/components/creators/use-roster';
import { nameOf } from '@/components/pace/pace-look';

export function useCreatorName(creatorId: string | undefined): string | undefined {
  const creator = useRoster().data?.creators.find(({ id }) => id === creatorId);
  return creator && nameOf(creator);
}
