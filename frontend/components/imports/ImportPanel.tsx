import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Icon, Notice, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { ColumnsSheet } from './ColumnsSheet';
import { PreviewDetails } from './PreviewDetails';
import { problemText, refusedFileName } from './problem-text';
import { useImport } from './use-import';

type Props = { onApplied: () => void };

/** From choosing the portal's export to applying it. */
export function ImportPanel({ onApplied }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const flow = useImport(onApplied);
  const { preview, failure, refusedLayout, mapping, setMapping } = flow;

  const problem = failure && (
    <Notice
      tone="red"
      title={refusedFileName(failure)}
      message={problemText(t, format, failure)}
      action={
        refusedLayout
          ? { label: t('imports.columns.check'), onPress: () => setMapping(refusedLayout) }
          : undefined
      }
    />
  );

  return (
    <Column gap={space.md}>
      {preview ? (
        <PreviewDetails
          key={preview.id}
          preview={preview}
          problem={problem}
          applying={flow.applying}
          onApply={flow.apply}
          onCancel={flow.cancel}
          onCheckColumns={setMapping}
        />
      ) : (
        <>
          {problem}
          <View style={styles.chooser}>
            <Icon name="cloud-upload-outline" size={36} color={colors.primary} />
            <Text align="center">{t('imports.help')}</Text>
            <Button
              label={t('imports.choose')}
              icon="document-outline"
              loading={flow.reading}
              disabled={!canEdit}
              onPress={flow.choose}
            />
            <Text variant="caption" align="center">
              {t('imports.formats')}
            </Text>
          </View>
        </>
      )}
      {mapping && <ColumnsSheet layout={mapping} onSaved={flow.reread} onClose={() => setMapping(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  chooser: {
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.tintStrong,
    backgroundColor: colors.page,
  },
});
