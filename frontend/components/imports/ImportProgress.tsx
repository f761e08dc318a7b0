import type { ImportRecord } from '@agency/core/imports/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type Props = { progress: ImportRecord['progress'] | undefined };

export function ImportProgress({ progress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!progress) return null;
  const share = progress.done / progress.total;
  const label = t(`imports.progress.${progress.doing}`, { share: format.percent(share) });
  return (
    <Column gap={space.xs}>
      <ProgressBar value={share} label={label} />
      <Text variant="caption">{label}</Text>
    </Column>
  );
}
