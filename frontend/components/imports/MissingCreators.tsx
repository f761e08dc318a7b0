import type { ImportPreview } from '@agency/core/imports/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, Text } from '@/components/ui';
import { nameOf } from './name-of';
import { PreviewSection } from './PreviewSection';
import { ShortList } from './ShortList';

type Props = {
  creators: ImportPreview['missing'];
  /** Those to mark as left. */
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
};

export function MissingCreators({ creators, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function toggle(id: string): void {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  return (
    <PreviewSection title={t('imports.missing', { count: creators.length })} tone="amber">
      <Text muted>{t('imports.missingHelp')}</Text>
      {creators.length > 1 && (
        <Checkbox
          label={t('common.all')}
          value={creators.every(({ id }) => chosen.has(id))}
          onChange={(all) => onChange(new Set(all ? creators.map(({ id }) => id) : []))}
        />
      )}
      <ShortList items={creators}>
        {(creator) => (
          <Checkbox
            key={creator.id}
            label={nameOf(creator)}
            value={chosen.has(creator.id)}
            onChange={() => toggle(creator.id)}
          />
        )}
      </ShortList>
    </PreviewSection>
  );
}
