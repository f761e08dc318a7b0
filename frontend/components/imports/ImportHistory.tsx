import type { ImportRecord } from '@agency/core/imports/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ConfirmButton, Row, Tag, Text, toast } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { undoImport } from './endpoints';
import { ImportProgress } from './ImportProgress';
import { ShortList } from './ShortList';

type Props = { imports: ImportRecord[] };

export function ImportHistory({ imports }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const undo = useWrite(undoImport);

  async function confirmUndo({ id }: ImportRecord): Promise<void> {
    if ((await undo.run({ params: { id } })).ok) toast(t('imports.undone'));
  }

  return (
    <Card title={t('imports.history')} icon="time-outline">
      {imports.length === 0 && <Text muted>{t('imports.noHistory')}</Text>}
      <ShortList items={imports}>
        {(record) => (
          <View key={record.id} style={styles.entry}>
            <Row spread wrap>
              <Text variant="strong">
                {t('imports.period', {
                  from: format.day(record.from),
                  through: format.fullDay(record.through),
                })}
              </Text>
              {record.undoneAt !== null && <Tag label={t('imports.undone')} tone="grey" />}
              {record.canUndo && canEdit && (
                <ConfirmButton
                  label={t('common.undo')}
                  variant="text"
                  icon="arrow-undo-outline"
                  compact
                  title={t('imports.undoTitle')}
                  message={t('imports.undoHelp')}
                  onConfirm={() => confirmUndo(record)}
                />
              )}
            </Row>
            <Text>
              {t('imports.creators', { count: record.creators })}
              {record.added > 0 && ` · ${t('imports.added', { count: record.added })}`}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {record.fileNames.map(isolate).join(' · ')}
            </Text>
            <Text variant="caption">
              {[isolate(record.appliedBy ?? t('portal.key.title')), format.instant(record.appliedAt)].join(
                ' · ',
              )}
            </Text>
            <ImportProgress progress={record.progress} />
          </View>
        )}
      </ShortList>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
});
