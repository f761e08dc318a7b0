import { addDays, type Day } from '@agency/core/calendar/dates';
import { snoozeRange } from '@agency/core/today/actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, DateField, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

const USUAL_DAYS = [3, 7, 14];

type Props = {
  title: string;
  today: Day;
  until: Day | null;
  onChoose: (day: Day) => void;
  onClose: () => void;
};

export function SnoozeSheet({ title, today, until, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [day, setDay] = useState(until);
  const { first, last } = snoozeRange(today);
  const allowed = day !== null && day >= first && day <= last;

  function choose(chosen: Day): void {
    onClose();
    onChoose(chosen);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('today.verb.snoozed')} disabled={!allowed} onPress={() => allowed && choose(day)} />
      }
    >
      <DateField
        label={t('today.snooze.until')}
        value={day}
        min={first}
        max={last}
        onChange={setDay}
        error={
          allowed ? undefined : t('today.snooze.range', { first: format.day(first), last: format.day(last) })
        }
      />
      <ChipRow>
        {USUAL_DAYS.map((days) => addDays(today, days)).map((usual) => (
          <Chip
            key={usual}
            label={format.day(usual)}
            selected={usual === day}
            onPress={() => choose(usual)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
