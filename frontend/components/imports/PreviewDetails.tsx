import type { ImportPreview } from '@agency/core/imports/api';
import type { Layout } from '@agency/core/imports/columns';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Properties, PropertyRow, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { CreatorGroup } from './CreatorGroup';
import { MissingCreators } from './MissingCreators';
import { MonthTotals } from './MonthTotals';

const LIVE_FIELDS = ['liveDuration', 'liveDays'] as const;

type Props = {
  preview: ImportPreview;
  /** Why applying failed, shown beside the button. */
  problem: ReactNode;
  applying: boolean;
  onApply: (markLeft: string[]) => void;
  onCancel: () => void;
  onCheckColumns: (layout: Layout) => void;
};

export function PreviewDetails({
  preview,
  problem,
  applying,
  onApply,
  onCancel,
  onCheckColumns,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const [markLeft, setMarkLeft] = useState<ReadonlySet<string>>(new Set());
  const { files, added, renamed, departed, returned, missing } = preview;
  const incomplete = files.find(({ layout }) => LIVE_FIELDS.some((field) => !layout.fields.includes(field)));
  const checked = incomplete ?? files[0];

  return (
    <Column gap={space.lg}>
      <Column gap={space.xs}>
        <Text variant="eyebrow">{t('imports.preview')}</Text>
        <Text variant="section">
          {t('imports.period', { from: format.day(preview.from), through: format.fullDay(preview.through) })}
        </Text>
        {files.map(({ name }, index) => (
          <Text key={index} variant="caption">
            {name}
          </Text>
        ))}
      </Column>
      <MonthTotals months={preview.months} />
      <Properties>
        <PropertyRow label={t('imports.listed')} value={format.number(preview.creators)} />
      </Properties>
      <CreatorGroup kind="added" {...added} />
      <CreatorGroup
        kind="renamed"
        count={renamed.count}
        handles={renamed.handles.map(({ from, to }) => `${from} → @${to}`)}
      />
      <CreatorGroup kind="returned" {...returned} />
      <CreatorGroup kind="departed" {...departed} />
      {missing.length > 0 && <MissingCreators creators={missing} chosen={markLeft} onChange={setMarkLeft} />}
      {incomplete && <Notice tone="amber" title={incomplete.name} message={t('imports.columns.absent')} />}
      {problem}
      <Row wrap gap={space.sm}>
        <Button
          label={t('imports.apply')}
          icon="checkmark"
          loading={applying}
          disabled={!canEdit}
          onPress={() => onApply([...markLeft])}
          style={styles.grow}
        />
        <Button label={t('common.cancel')} variant="outlined" disabled={applying} onPress={onCancel} />
        {checked && (
          <Button
            label={t('imports.columns.check')}
            variant="text"
            disabled={applying}
            onPress={() => onCheckColumns(checked.layout)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
