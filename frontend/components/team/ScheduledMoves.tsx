import { addMonths, firstDayOf, monthOf } from '@agency/core/calendar/dates';
import { destinationsOf, type Handout } from '@agency/core/team/assignment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useRoster } from '@/components/creators/use-roster';
import { listMembers } from '@/components/members/endpoints';
import { useAgentNames } from '@/components/members/use-agent-names';
import { nameOf } from '@/components/pace/pace-look';
import { Button, FailureNotice, IconButton, Notice, PropertyRow, QueryState, Sheet } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { cancelScheduledMoves } from './endpoints';

/** The moves that wait for next month: all of them, or one creator's. */
export function ScheduledMoves({ creatorId }: { creatorId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency, canEdit } = useAgency();
  const agentName = useAgentNames();
  const scheduled = useRead(listMembers).data?.scheduled ?? [];
  const cancel = useWrite(cancelScheduledMoves);
  const destinations = destinationsOf(scheduled);
  const date = format.day(firstDayOf(addMonths(monthOf(agency.today), 1)));

  if (creatorId === undefined) {
    return destinations.size > 0 ? (
      <Everyone scheduled={scheduled} title={t('assign.willMove', { count: destinations.size, date })} />
    ) : null;
  }
  const toId = destinations.get(creatorId);
  if (toId === undefined) return null;
  const offer = {
    label: t('assign.cancelMove'),
    onPress: () => cancel.run({ body: { creatorIds: [creatorId] } }),
  };
  return (
    <Notice
      icon="calendar-outline"
      message={t('assign.fromDate', { date, name: isolate(agentName(toId) ?? '') })}
      action={canEdit ? offer : undefined}
    />
  );
}

type Props = { scheduled: readonly Handout[]; title: string };

function Everyone({ scheduled, title }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const agentName = useAgentNames();
  const [open, setOpen] = useState(false);
  const roster = useRoster(undefined, { skip: !open });
  const { run, pending, error } = useWrite(cancelScheduledMoves, { quiet: true });
  const destinations = destinationsOf(scheduled);
  const named = (id: string | null = null): string => isolate(agentName(id) ?? '');
  const cancel = (creatorIds: string[]): unknown => run({ body: { creatorIds } });
  return (
    <>
      <Notice
        icon="calendar-outline"
        message={title}
        action={{ label: t('team.review'), onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet
          fill
          title={title}
          onClose={() => setOpen(false)}
          footer={
            <>
              <FailureNotice error={error} />
              <Button
                variant="outlined"
                label={t('assign.cancelMoves')}
                disabled={!canEdit}
                loading={pending}
                onPress={() => cancel([...destinations.keys()])}
              />
            </>
          }
        >
          <FlatList
            data={roster.data?.creators.filter(({ id }) => destinations.has(id))}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={roster.data ? null : <QueryState query={roster} />}
            renderItem={({ item }) => (
              <PropertyRow
                label={nameOf(item)}
                help={t('assign.fromTo', { from: named(item.agentId), to: named(destinations.get(item.id)) })}
                value={
                  <IconButton
                    icon="close"
                    label={t('assign.cancelMove')}
                    disabled={!canEdit || pending}
                    onPress={() => cancel([item.id])}
                  />
                }
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
