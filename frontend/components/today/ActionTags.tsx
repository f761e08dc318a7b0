import type { ActionReason } from '@agency/core/today/actions';
import type { ActionItem } from '@agency/core/today/api';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoverLabel } from '@/components/members/use-cover-label';
import { PACE_LOOK } from '@/components/pace/pace-look';
import { Row, Tag } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { MARK_LOOK } from './row-look';

type Props = {
  item: ActionItem;
  /** Shares the tags' line where it fits. */
  children: ReactNode;
};

export function ActionTags({ item, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { creator, agentMark } = item;
  const coverLabel = useCoverLabel()(creator.agentId);
  const silence = creator.neverLive
    ? t('pace.neverLive')
    : t('pace.quiet', { count: creator.quietDays ?? 0 });
  const looks: Record<ActionReason, ComponentProps<typeof Tag>> = {
    at_risk: { label: t('pace.at_risk'), ...PACE_LOOK.at_risk },
    milestone_due: { label: t('today.reason.milestone'), tone: 'violet', icon: 'flag' },
    behind_pace: { label: t('pace.behind'), ...PACE_LOOK.behind },
    no_live_3_days: { label: silence, tone: 'amber', icon: 'videocam-off' },
    follow_up: { label: t('today.reason.followUp'), tone: 'blue', icon: 'chatbubble-ellipses' },
  };
  const marked = agentMark?.until ? 'snoozed' : 'done';

  return (
    <Row gap={space.xs} wrap>
      {!item.cleared && [item.reason, ...item.tags].map((reason) => <Tag key={reason} {...looks[reason]} />)}
      {item.returned && <Tag label={t('today.reason.returned')} {...MARK_LOOK.snoozed} />}
      {creator.status === 'left' && <Tag label={t('pace.left')} />}
      {coverLabel && <Tag label={coverLabel} tone="blue" />}
      {agentMark && (
        <Tag
          label={t(`today.agent.${marked}`, {
            name: isolate(agentMark.by ?? t('chat.formerAgent')),
            date: format.day(agentMark.until ?? agentMark.date),
          })}
          {...MARK_LOOK[marked]}
        />
      )}
      {children}
    </Row>
  );
}
