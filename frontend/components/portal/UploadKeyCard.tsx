import type { FigureSources } from '@agency/core/portal/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Card, ConfirmButton, Notice, Properties, PropertyRow, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useWrite } from '@/hooks/use-write';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { copyText } from '@/services/sharing';
import { isRtl } from '@/utils/bidi';
import { createUploadKey, revokeUploadKey } from './endpoints';

/** The file keeps the portal's name, which says when its figures were taken. */
const NEWEST_EXPORT = '$(ls -t *UTC*.xlsx | head -n 1)';

type Props = { uploadKey: FigureSources['uploadKey'] };

export function UploadKeyCard({ uploadKey }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const create = useWrite(createUploadKey);
  const revoke = useWrite(revokeUploadKey);
  const [command, setCommand] = useState<string | null>(null);

  async function createKey(): Promise<void> {
    const outcome = await create.run();
    if (!outcome.ok) return;
    const { key, url } = outcome.data;
    setCommand(`curl --fail-with-body -H "Authorization: Bearer ${key}" -F "file=@${NEWEST_EXPORT}" ${url}`);
  }

  async function revokeKey(): Promise<void> {
    if ((await revoke.run()).ok) setCommand(null);
  }

  return (
    <Card title={t('portal.key.title')} icon="key-outline">
      <Text>{t('portal.key.help')}</Text>
      {command !== null && (
        <>
          <Notice tone="amber" message={t('portal.key.once')} />
          <Text selectable align={isRtl ? 'end' : undefined} style={styles.command}>
            {command}
          </Text>
          <Text variant="caption">{t('portal.key.commandHelp')}</Text>
          <Button label={t('common.copy')} icon="copy-outline" onPress={() => copyText(command)} />
        </>
      )}
      {uploadKey && (
        <>
          <Properties>
            <PropertyRow label={t('portal.key.created')} value={format.instant(uploadKey.createdAt)} />
            <PropertyRow
              label={t('portal.key.used')}
              value={uploadKey.lastUsedAt ? format.instant(uploadKey.lastUsedAt) : t('portal.never')}
            />
          </Properties>
          <ConfirmButton
            label={t('portal.key.revoke')}
            variant="outlined"
            message={t('portal.key.revokeHelp')}
            onConfirm={revokeKey}
          />
        </>
      )}
      {!uploadKey && command === null && (
        <Button
          label={t('portal.key.create')}
          variant="outlined"
          loading={create.pending}
          disabled={!canEdit}
          onPress={createKey}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  command: {
    padding: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
    writingDirection: 'ltr',
  },
});
