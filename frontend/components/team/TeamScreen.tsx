import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GoalCard } from '@/components/goals/GoalCard';
import { listAgents } from '@/components/members/endpoints';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { Button, Column, Columns, ListRow, Loaded, Row, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useMonth } from '@/hooks/use-month';
import { useRead } from '@/hooks/use-read';
import { ChooseAgents } from './ChooseAgents';
import { DifferencesNotice } from './DifferencesNotice';
import { FormerAgents } from './FormerAgents';
import { HandOverNotice } from './HandOverNotice';
import { InviteCard } from './InviteCard';
import { MemberRows } from './MemberRows';
import { ScheduledMoves } from './ScheduledMoves';

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const { month, picker, query, otherMonth } = useMonth();
  const team = useRead(listAgents, { query });
  const { twoColumns } = useLayout();
  return (
    <Screen title={t('nav.team')} actions={<MonthPicker {...picker} />}>
      <ChooseAgents />
      {isOwner && <GoalCard month={month} />}
      {/* In one column the tools come first, so that a long team does not bury them. */}
      {isOwner && !twoColumns && <Tools />}
      <Columns
        main={
          <Loaded query={team}>
            {(data) => (
              <Column>
                {!otherMonth && (
                  <>
                    {data.former.map((agent) => (
                      <HandOverNotice key={agent.id} agent={agent} />
                    ))}
                    <DifferencesNotice />
                    <ScheduledMoves />
                  </>
                )}
                <MemberRows team={data} />
              </Column>
            )}
          </Loaded>
        }
        side={
          <>
            {isOwner && twoColumns && <Tools />}
            {team.data && team.data.former.length > 0 && <FormerAgents agents={team.data.former} />}
          </>
        }
      />
    </Screen>
  );
}

function Tools(): ReactElement {
  const { t } = useTranslation();
  const { seatsUsed, seatsPaid } = useAgency().agency;
  const { twoColumns } = useLayout();
  // As on arriving, so that the card does not fold away while people are scanning it.
  const [hasAgents] = useState(seatsUsed > 0);
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      {seatsUsed >= seatsPaid && !unfolded ? (
        <ListRow
          icon="person-add-outline"
          title={t('invite.title')}
          subtitle={t('invite.seats', { used: seatsUsed, count: seatsPaid })}
          onPress={() => setUnfolded(true)}
        />
      ) : (
        <InviteCard collapsible={hasAgents && !twoColumns && !unfolded} />
      )}
      <Row wrap>
        <Button
          compact
          variant="outlined"
          icon="swap-horizontal-outline"
          label={t('assign.title')}
          onPress={() => router.push('/assign')}
          style={styles.tool}
        />
        <Button
          compact
          variant="outlined"
          icon="time-outline"
          label={t('activity.title')}
          onPress={() => router.push('/activity')}
          style={styles.tool}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
});
