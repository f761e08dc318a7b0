import { addMonths, monthOf } from '@agency/core/calendar/dates';
import { TARGET_MEASURES, type TargetMeasure } from '@agency/core/targets/measures';
import type { RuleSet, TargetRule } from '@agency/core/targets/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmButton, ListRow, Loaded, Row, Switch, Text, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { leftToRight } from '@/utils/bidi';
import { BulkTargetsSheet } from './BulkTargetsSheet';
import { getTargetSettings, updateTargetSettings } from './endpoints';
import { BLANK_RULE, fieldsOf, type RuleFields } from './rule-fields';

function useRuleText(): (measure: TargetMeasure, rule: TargetRule) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = (measure: TargetMeasure, count: number): string =>
    measure === 'diamonds' ? format.number(count) : t(`targets.amount.${measure}`, { count });

  function change(percent: string): string {
    const size = format.percent(Math.abs(Number(percent)) / 100, percent.split('.')[1]?.length);
    return leftToRight(`${Number(percent) < 0 ? '−' : '+'}${size}`);
  }

  return (measure, rule) =>
    [
      rule.kind === 'fixed' ? amount(measure, rule.amount) : t(`targets.rule.${rule.kind}`),
      'percent' in rule && Number(rule.percent) !== 0 && change(rule.percent),
      'percent' in rule &&
        rule.minimum &&
        t('targets.standing.atLeast', { value: amount(measure, rule.minimum) }),
      rule.above !== undefined && t('targets.standing.onlyAbove', { value: format.number(rule.above) }),
      rule.joiners && t('targets.standing.joinersGet', { value: amount(measure, rule.joiners) }),
    ]
      .filter(Boolean)
      .join(' · ');
}

/** What a new month starts with: last month's targets, or those of a standing rule. */
export function NewMonthCard(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const textOf = useRuleText();
  const { agency, canEdit } = useAgency();
  const settings = useRead(getTargetSettings);
  const { run, pending } = useWrite(updateTargetSettings);
  const [editing, setEditing] = useState<RuleFields>();
  const disabled = !canEdit || pending;

  async function switchCarry(carryTargets: boolean): Promise<void> {
    if ((await run({ body: { carryTargets } })).ok) toast(t('common.saved'));
  }

  function ruleRow(measure: TargetMeasure, standingRule: RuleSet): ReactElement | undefined {
    const rule = standingRule[measure];
    const without = { standingRule: { ...standingRule, [measure]: undefined }, was: { standingRule } };
    return (
      rule && (
        <ListRow key={measure} title={t(`targets.unit.${measure}`)} subtitle={textOf(measure, rule)}>
          <Row wrap>
            <Button
              compact
              variant="outlined"
              label={t('common.edit')}
              disabled={disabled}
              onPress={() => setEditing(fieldsOf(measure, rule, locale))}
            />
            <ConfirmButton
              compact
              variant="text"
              label={t('targets.standing.stop')}
              message={t('targets.standing.stopHelp')}
              disabled={disabled}
              onConfirm={() => run({ body: without })}
            />
          </Row>
        </ListRow>
      )
    );
  }

  return (
    <Card title={t('targets.standing.newMonth')} icon="calendar-outline">
      <Switch
        label={t('targets.carry.label')}
        help={t('targets.carry.help')}
        value={agency.carryTargets}
        disabled={disabled}
        onChange={switchCarry}
      />
      <Text variant="strong">{t('targets.standing.title')}</Text>
      <Text variant="caption">{t('targets.standing.help')}</Text>
      <Loaded query={settings}>
        {({ standingRule }) => TARGET_MEASURES.map((measure) => ruleRow(measure, standingRule))}
      </Loaded>
      <Button
        variant="outlined"
        icon="add"
        label={t('targets.standing.add')}
        disabled={disabled}
        onPress={() => setEditing({ ...BLANK_RULE, repeat: true })}
      />
      {editing && (
        <BulkTargetsSheet
          month={addMonths(monthOf(agency.today), 1)}
          standing={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
