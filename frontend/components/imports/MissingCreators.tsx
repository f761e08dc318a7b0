import type { ImportPreview } from '@agency/core/imports/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Checkbox, Column, Row, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { leftToRight } from '@/utils/bidi';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

type Props = {
  creators: ImportPreview['missing'];
  /** Those to mark as left. */
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
};

export function MissingCreators({ creators, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);

  function toggle(id: string): void {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  return (
    <Column gap={space.xs}>
      <Row>
        <Tag label={t('imports.missing', { number: creators.length })} tone="amber" />
      </Row>
      <Text muted>{t('imports.missingHelp')}</Text>
      {creators.length > 1 && (
        <Checkbox
          label={t('common.all')}
          value={chosen.size === creators.length}
          onChange={(all) => onChange(new Set(all ? creators.map(({ id }) => id) : []))}
        />
      )}
      {creators.slice(0, shown).map(({ id, handle }) => (
        <Checkbox
          key={id}
          label={leftToRight(`@${handle}`)}
          value={chosen.has(id)}
          onChange={() => toggle(id)}
        />
      ))}
      {shown < creators.length && (
        <Button
          label={t('common.showMore')}
          variant="text"
          compact
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Column>
  );
}
