import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Column, Icon, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { ImportSteps } from './ImportSteps';
import { useImport, type ImportEvents } from './use-import';

/** From choosing the portal's export to applying it. */
export function ImportPanel(events: ImportEvents): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { wide } = useLayout();
  const flow = useImport(events);

  return (
    <Column gap={space.md}>
      <ImportSteps flow={flow} />
      <View style={[styles.chooser, flow.dragging && styles.dragging]}>
        <Icon name="cloud-upload-outline" size={36} color={colors.primary} />
        <Text align="center">{t('imports.help')}</Text>
        <Button
          label={t('imports.choose')}
          icon="document-outline"
          loading={flow.reading}
          disabled={!canEdit}
          onPress={flow.choose}
        />
        {Platform.OS === 'web' && wide && <Text align="center">{t('imports.drop')}</Text>}
        <Text variant="caption" align="center">
          {t('imports.formats')}
        </Text>
      </View>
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
  dragging: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.tint },
});
