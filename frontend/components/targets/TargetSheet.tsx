import type { Creator } from '@agency/core/roster/api';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import { growthOf, planOf, withTarget } from '@agency/core/targets/table';
import { outcomeOf, readTarget } from '@agency/core/targets/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/pace/pace-look';
import { Button, Chip, ChipRow, NumberField, Properties, PropertyRow, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { planInput } from './use-target-table';
import { useUndo, type Batch } from './use-undo';
import { currentTargetIn, useTargetWording } from './wording';

const SUGGESTED_RAISES = [0, 10, 25];

type Props = {
  creator: Creator;
  month: Month;
  onClose: () => void;
  /** For a screen that offers the undo itself. */
  onApplied?: (batch: Batch) => void;
};

/** One creator's target, beside last month's result and the daily pace that the typed value would need. */
export function TargetSheet({ creator, month, onClose, onApplied }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const { today, tierFloors } = useAgency().agency;
  const baselines = useCall('getTargetBaselines', planInput(month, today)).data?.baselines ?? [];
  const save = useAction('setTargets', { quiet: true });
  const { announce } = useUndo();
  const [opened] = useState(creator.target === null ? '' : format.number(creator.target));
  const [text, setText] = useState(opened);
  // What the owner saw, which a refresh behind the sheet must not replace.
  const [expected, setExpected] = useState(creator.target);
  const [error, setError] = useState<string>();

  const period = { month, today };
  const [row] = planOf(
    [creator],
    baselines.filter(({ creatorId }) => creatorId === creator.id),
    period,
  );
  if (!row) return null;
  const typed = readTarget(text, format.language);
  const outcome = withTarget(row, 'target' in typed ? typed.target : null, period);
  const suggestions = [
    ...SUGGESTED_RAISES.map((percent) => ({
      label: percent === 0 ? t('figures.lastMonth') : wording.growth(percent / 100),
      ...outcomeOf(
        { kind: 'last_result', percent: String(percent), step: 1, minimum: null },
        row,
        tierFloors,
      ),
    })),
    { label: t('targets.rule.next_tier'), ...outcomeOf({ kind: 'next_tier' }, row, tierFloors) },
  ].filter((suggestion) => 'target' in suggestion);

  function type(value: string): void {
    setText(value);
    setError(undefined);
  }

  async function send(diamondsTarget: number | null): Promise<void> {
    const sent = await save.run({
      body: { month, targets: [{ creatorId: creator.id, diamondsTarget, expected }] },
    });
    if (sent.ok) {
      (onApplied ?? announce)(sent.data);
      return onClose();
    }
    const current = currentTargetIn(sent.error);
    if (current !== undefined) setExpected(current);
    setError(wording.failure(sent.error));
  }

  function submit(): void {
    if ('problem' in typed) setError(wording.problem(typed.problem));
    else if (text === opened && !save.error) onClose();
    else void send(typed.target);
  }

  return (
    <Sheet
      title={t('targets.targetOf', { name: isolate(nameOf(creator)) })}
      onClose={onClose}
      dirty={text !== opened}
      footer={<Button label={t('common.save')} loading={save.pending} onPress={submit} />}
    >
      <NumberField
        label={t('targets.targetIn', { month: format.month(month) })}
        value={text}
        onChangeText={type}
        onSubmitEditing={submit}
        error={error}
        placeholder={row.willCarry ? format.number(row.target) : undefined}
        help={row.willCarry ? t('targets.willCarry') : undefined}
        autoFocus
        selectTextOnFocus
      />
      <ChipRow>
        {suggestions.map(({ label, target }) => (
          <Chip key={label} label={label} onPress={() => type(format.number(target))} />
        ))}
      </ChipRow>
      <Properties>
        <PropertyRow total label={t('figures.requiredDaily')} value={format.number(outcome.requiredDaily)} />
        {row.diamonds !== null && (
          <PropertyRow label={t('targets.soFar')} value={format.number(row.diamonds)} />
        )}
        <PropertyRow label={wording.lastResult(month, row.estimated)} value={format.number(row.lastResult)} />
        <PropertyRow label={t('targets.versusLast')} value={wording.growth(growthOf(outcome))} />
        <PropertyRow
          label={t('targets.targetIn', { month: format.month(addMonths(month, -1)) })}
          value={wording.target(row.lastTarget)}
        />
      </Properties>
      {row.target !== null && (
        <Button
          variant="text"
          label={t('targets.remove')}
          disabled={save.pending}
          onPress={() => send(null)}
        />
      )}
    </Sheet>
  );
}
