import type { TargetChange } from '@agency/core/targets/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Properties, PropertyRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { OldAndNew } from '@/components/ui/OldAndNew';

const SHOWN_AT_FIRST = 5;

type Props = { changes: TargetChange[] };

export function TargetHistory({ changes }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const origin = ({ measure, cause, by, at }: TargetChange): string =>
    [
      measure !== 'diamonds' && t(`targets.measure.${measure}`),
      cause === 'standing_rule' && t('targets.standing.title'),
      cause === 'carry_over' && t('pace.carriedOver'),
      cause === 'undo' && t('targets.history.undo'),
      by && isolate(by),
      cause !== 'carry_over' && format.instant(at),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Card title={t('targets.history.title')} icon="time-outline" collapsible>
      {changes.length === 0 && <Text muted>{t('targets.history.empty')}</Text>}
      <Properties>
        {changes.slice(0, shown).map((change, index) => (
          <PropertyRow
            key={changes.length - index}
            label={format.month(change.month)}
            help={origin(change)}
            value={<OldAndNew from={change.from} to={change.to} />}
          />
        ))}
      </Properties>
      {changes.length > shown && (
        <Button variant="text" label={t('common.showMore')} onPress={() => setShown(shown * 4)} />
      )}
    </Card>
  );
}
