import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { leftToRight } from '@/utils/bidi';
import { PreviewSection } from './PreviewSection';

const MOST_SHOWN = 12;

type Props = {
  kind: keyof typeof TONES;
  count: number;
  /** The first of them. */
  handles: string[];
};

const TONES = { added: 'green', renamed: 'blue', returned: 'violet', departed: 'grey' } satisfies Record<
  string,
  Tone
>;

/** Creators to whom an import does the same thing. */
export function CreatorGroup({ kind, count, handles }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  const names = handles.slice(0, MOST_SHOWN).map((handle) => leftToRight(`@${handle}`));
  const more = count > names.length ? [t('imports.more', { number: count - names.length })] : [];
  return (
    <PreviewSection title={t(`imports.${kind}`, { count })} tone={TONES[kind]}>
      {names.length > 0 && <Text muted>{[...names, ...more].join(' · ')}</Text>}
    </PreviewSection>
  );
}
