import type { Level } from '@agency/core/targets/levels';
import type { ReactElement } from 'react';
import { Chip, ChipRow, Loaded } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { getTargetSettings } from './endpoints';
import { useTargetWording } from './wording';

type Typed = Record<'days' | 'hours', string>;
type Props = { typed: Typed; onChoose: (typed: Typed) => void };

/** The agency's levels, each of which fills in a field for days and one for hours. */
export function LevelChips({ typed, onChoose }: Props): ReactElement {
  const wording = useTargetWording();
  const settings = useRead(getTargetSettings);

  function chip(level: Level): ReactElement {
    const [days, hours] = [wording.typed(level.days), wording.typed(level.hours)];
    return (
      <Chip
        key={level.name}
        label={wording.level(level)}
        selected={typed.days === days && typed.hours === hours}
        onPress={() => onChoose({ days, hours })}
      />
    );
  }

  return <Loaded query={settings}>{({ levels }) => <ChipRow>{levels.map(chip)}</ChipRow>}</Loaded>;
}
