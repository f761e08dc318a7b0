import { BONUS_LIMITS, bonusValue } from '@agency/core/bonus/api';
import {
  decimalsAllowed,
  fitsDecimals,
  percentOf,
  type BonusRule,
  type Decimal,
} from '@agency/core/bonus/projection';
import { minorDigitsOf } from '@agency/core/text/currency';
import type { Agent } from '@agency/core/team/api';
import { readDecimal } from '@agency/core/text/typed-numbers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listAgents } from '@/components/members/endpoints';
import { Notice, NumberField, QueryState } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { isolate } from '@/utils/bidi';
import { rateText } from './bonus-text';

interface NewBonusAmounts {
  /** Nothing, unless the currency has been changed and there are rules. */
  fields: ReactNode;
  /** Whether every amount has been given. If not, the fields say so. */
  check: () => boolean;
  /** For the body of `updateAgency`. */
  bonusValues: { agentId: string; value: Decimal }[] | undefined;
}

/** Agents who have the same rate are asked about once. */
interface SharedRate {
  rule: BonusRule;
  currency: string;
  agents: Agent[];
}

function ratesToRestate(agents: readonly Agent[], newCurrency: string): Map<string, SharedRate> {
  const rates = new Map<string, SharedRate>();
  for (const agent of agents) {
    const { rule, currency } = agent.bonus;
    if (!rule || currency === newCurrency) continue;
    const key = [newCurrency, currency, rule.type, rule.value].join();
    rates.set(key, { rule, currency, agents: [...(rates.get(key)?.agents ?? []), agent] });
  }
  return rates;
}

/** The step of a change of currency that asks what each bonus rule pays in the new one. */
export function useNewBonusAmounts(currency: string): NewBonusAmounts {
  const { t } = useTranslation();
  const format = useFormat();
  const changed = currency !== useAgency().agency.currency;
  const team = useRead(listAgents, { query: {} }, { skip: !changed });
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [checkedFor, setCheckedFor] = useState<string>();
  if (!changed) return { fields: null, check: () => true, bonusValues: undefined };
  if (!team.data) return { fields: <QueryState query={team} />, check: () => false, bonusValues: undefined };

  const questions = [...ratesToRestate(team.data.agents, currency)].map(([key, rate]) => {
    const isPercent = rate.rule.type === 'percent_of_diamonds';
    const decimals = decimalsAllowed(rate.rule.type, minorDigitsOf(currency));
    const amount = readDecimal(typed[key] ?? '', format.locale);
    const value = bonusValue.safeParse(amount && isPercent ? percentOf(amount) : amount).data;
    return {
      ...{ key, ...rate },
      label: isPercent
        ? t('bonus.perThousand', { currency, thousand: 1000 })
        : t('bonus.rate.per_creator_on_target', { amount: currency }),
      problem: t('bonus.badValue', {
        most: BONUS_LIMITS.value,
        decimals: isPercent ? decimals - 1 : decimals,
      }),
      value: value && fitsDecimals(value, decimals) ? value : null,
    };
  });

  return {
    fields: questions.length > 0 && (
      <>
        <Notice icon="cash-outline" message={t('bonus.newAmounts', { currency })} />
        {questions.map(({ key, label, problem, value, agents, rule, currency: old }) => (
          <NumberField
            key={key}
            decimal
            label={label}
            help={t('bonus.oldAmount', {
              rate: rateText(t, format, rule, old),
              names: agents.map(({ displayName }) => isolate(displayName)).join(', '),
            })}
            error={checkedFor === currency && value === null ? problem : undefined}
            value={typed[key] ?? ''}
            onChangeText={(text) => setTyped({ ...typed, [key]: text })}
          />
        ))}
      </>
    ),
    check() {
      setCheckedFor(currency);
      return questions.every(({ value }) => value !== null);
    },
    bonusValues: questions.flatMap(({ agents, value }) =>
      value === null ? [] : agents.map(({ id }) => ({ agentId: id, value })),
    ),
  };
}
