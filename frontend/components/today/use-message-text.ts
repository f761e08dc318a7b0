import type { ActionItem } from '@agency/core/today/api';
import { useMilestoneText } from '@/components/milestones/use-milestone-text';
import { useProgressText } from '@/components/pace/use-progress-text';
import { useWords } from '@/components/pace/wording';
import { i18n } from '@/services/i18n';
import { formatFor } from '@/utils/format';

/** What Message writes to an item's creator: their progress, and the milestone that the item is about. */
export function useMessageText(): (item: ActionItem) => string {
  const own = useWords();
  const { textFor, language, state } = useProgressText();
  const words = state === 'ready' ? { t: i18n.getFixedT(language), format: formatFor(language) } : own;
  const milestoneText = useMilestoneText(words);
  return ({ creator, milestone }) =>
    milestone
      ? `${textFor(creator)} ${words.t('today.message.milestone', milestoneText(milestone))}`
      : textFor(creator);
}
