import type { ImportPreview } from '@agency/core/imports/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PropertyRow } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { nameOf } from './name-of';
import { PreviewSection } from './PreviewSection';
import { ShortList } from './ShortList';

/** Whose diamonds an import would lower, the largest fall first. */
export function LoweredCreators({ count, creators }: ImportPreview['lowered']): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (count === 0) return null;
  return (
    <PreviewSection title={t('imports.lowered', { count })} tone="amber">
      <ShortList items={creators}>
        {(creator) => (
          <PropertyRow
            key={creator.id + creator.month}
            label={nameOf(creator)}
            help={format.month(creator.month)}
            value={t('imports.fromTo', { from: creator.before, to: creator.after })}
          />
        )}
      </ShortList>
    </PreviewSection>
  );
}
