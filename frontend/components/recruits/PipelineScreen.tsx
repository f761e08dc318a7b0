import { RECRUIT_STAGES, type RecruitStage, type Recruit } from '@agency/core/recruits/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Chip, ChipRow, EmptyState, Loaded, Screen, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useRead } from '@/hooks/use-read';
import { listRecruits } from './endpoints';
import { RecruitCards } from './RecruitCards';
import { useBoardStage } from './use-board-stage';

export default function PipelineScreen(): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const query = useRead(listRecruits);
  const add = (
    <Button
      label={t('recruits.add')}
      icon="add"
      compact
      disabled={!canEdit}
      onPress={() => router.push('/recruit/new')}
    />
  );
  return (
    <Screen title={t('nav.pipeline')} actions={add}>
      <Loaded query={query}>
        {({ recruits }) =>
          recruits.length > 0 ? (
            <Board recruits={recruits} />
          ) : (
            <Card>
              <EmptyState
                icon="person-add-outline"
                title={t('recruits.empty')}
                help={t('recruits.emptyHelp')}
              />
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

type Props = { recruits: Recruit[] };

/** All six stages side by side where they fit, and otherwise one at a time. */
function Board({ recruits }: Props): ReactElement {
  const { t } = useTranslation();
  const { twoColumns } = useLayout();
  const [shown, show] = useBoardStage(recruits[0]?.stage ?? 'lead');
  const inStage = (wanted: RecruitStage): Recruit[] => recruits.filter(({ stage }) => stage === wanted);
  const labelOf = (stage: RecruitStage): string =>
    t('recruits.stageCount', { stage: t(`recruits.stages.${stage}`), number: inStage(stage).length });

  if (twoColumns) {
    return (
      <View style={styles.board}>
        {RECRUIT_STAGES.map((stage) => (
          <View key={stage} role="group" aria-label={t(`recruits.stages.${stage}`)} style={styles.column}>
            <Text variant="label" color={colors.deepest} style={styles.heading}>
              {labelOf(stage)}
            </Text>
            <RecruitCards recruits={inStage(stage)} />
          </View>
        ))}
      </View>
    );
  }
  return (
    <>
      <ChipRow>
        {RECRUIT_STAGES.map((stage) => (
          <Chip key={stage} label={labelOf(stage)} selected={stage === shown} onPress={() => show(stage)} />
        ))}
      </ChipRow>
      {inStage(shown).length === 0 && (
        <EmptyState icon="person-add-outline" title={t('recruits.emptyStage')} />
      )}
      <RecruitCards key={shown} recruits={inStage(shown)} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: 'row', gap: space.sm },
  column: {
    flex: 1,
    gap: space.sm,
    minHeight: 320,
    padding: space.sm,
    borderRadius: radii.row,
    backgroundColor: colors.tint,
  },
  heading: { padding: space.xs },
});
