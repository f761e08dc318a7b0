import type { Agent } from '@agency/core/api/team';
import { reachedShare, shownPace } from '@agency/core/pace-display';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf, PACE_LOOK } from '@/components/creators/pace-look';
import {
  Button,
  Card,
  ListRow,
  Loaded,
  ProgressBar,
  Properties,
  PropertyRow,
  Row,
  Tag,
  Text,
} from '@/components/ui';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { shownAttainment } from './attainment';
import { useMonth } from './use-month';

type Props = { agent: Pick<Agent, 'id' | 'totals'> };

const SHOWN = 4;

/** An agent's totals, and those of their creators who most need attention. */
export function AgentCreators({ agent: { id, totals } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, isPresent } = useMonth();
  const roster = useCall('listCreators', { query });
  const attainment = shownAttainment(totals);
  const reached = t('pace.percentReached', { percent: format.percent(attainment) });

  if (totals.creators === 0) {
    return (
      <Card title={t('nav.creators')} icon="people-outline">
        <Text muted>{t('creators.empty.agentTitle')}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('nav.creators')} icon="people-outline">
      {attainment !== null && (
        <>
          <Row spread wrap>
            <Text variant="total">{reached}</Text>
            <Text muted>
              {t('figures.ofTarget', {
                diamonds: format.number(totals.targetedDiamonds),
                target: format.number(totals.target),
              })}
            </Text>
          </Row>
          <ProgressBar value={attainment} label={reached} tone="violet" />
        </>
      )}
      <Properties>
        <PropertyRow
          label={t('figures.diamonds')}
          value={format.number(totals.diamonds)}
          help={
            attainment !== null && totals.diamonds !== totals.targetedDiamonds
              ? t('team.untargeted')
              : undefined
          }
        />

        {isPresent && (
          <PropertyRow
            label={t('figures.projected')}
            value={format.number(totals.projected)}
            help={
              totals.projectedAtClose === totals.projected
                ? undefined
                : t('pace.atClose', { value: format.number(totals.projectedAtClose) })
            }
          />
        )}
      </Properties>
      <Loaded query={roster}>
        {(period) =>
          period.creators
            .filter(({ agentId }) => agentId === id)
            .sort((a, b) => Number(b.atRisk) - Number(a.atRisk) || (b.diamonds ?? 0) - (a.diamonds ?? 0))
            .slice(0, SHOWN)
            .map((creator) => (
              <ListRow
                key={creator.id}
                title={nameOf(creator)}
                trailing={<Text variant="strong">{format.percent(reachedShare(creator))}</Text>}
                onPress={() =>
                  router.push({ pathname: '/creator/[id]', params: { id: creator.id, ...query } })
                }
              >
                <Row wrap>
                  <Tag
                    {...PACE_LOOK[shownPace(creator, period)]}
                    label={t(`pace.${shownPace(creator, period)}`)}
                  />
                  {creator.silent && creator.atRisk && <Tag tone="red" label={t('pace.silent')} />}
                </Row>
              </ListRow>
            ))
        }
      </Loaded>
      <Button
        variant="outlined"
        label={t('creators.showResults', { number: totals.creators })}
        onPress={() => router.navigate({ pathname: '/creators', params: { agent: id, ...query } })}
      />
    </Card>
  );
}
