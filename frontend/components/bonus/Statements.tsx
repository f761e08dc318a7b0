import type { Month } from '@agency/core/calendar/dates';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, Properties, PropertyRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { bonusAmountText } from './bonus-text';
import { BonusArithmetic } from './BonusArithmetic';
import { BonusBreakdown } from './BonusBreakdown';
import { listStatements } from './endpoints';

type Props = { agentId: string; query: { month?: Month } };

/** The month of an agent who went during it, as it stood on that day. */
export function Statements({ agentId, query }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reading = useRead(listStatements, { params: { id: agentId }, query });
  return (
    <Loaded query={reading}>
      {({ statements }) =>
        statements.map(({ day, creatorCount, diamonds, amountSoFar, bonus }, index) => (
          <Fragment key={index}>
            <Card title={t('bonus.statement', { date: format.day(day) })} icon="document-text-outline">
              <Properties>
                <PropertyRow label={t('nav.creators')} value={format.number(creatorCount)} />
                <PropertyRow label={t('bonus.diamondsSoFar')} value={format.number(diamonds)} />
                <PropertyRow
                  label={t('bonus.amountSoFar')}
                  value={bonusAmountText(t, format, { ...bonus, amount: amountSoFar })}
                />
                {bonus.rule && <BonusArithmetic rule={bonus.rule} result={bonus} />}
              </Properties>
              <Text variant="caption" muted>
                {t('bonus.statementHelp')} {t('bonus.disclaimer')}
              </Text>
            </Card>
            <BonusBreakdown bonus={bonus} collapsible />
          </Fragment>
        ))
      }
    </Loaded>
  );
}
