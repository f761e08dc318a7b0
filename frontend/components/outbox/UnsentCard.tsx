import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOutbox } from './use-outbox';
import { QueuedStatus, textOf } from './QueuedStatus';
import { WrittenText } from '@/components/ui/WrittenText';

/** Everything of the user's that was refused, including what was meant for a thread they can no longer open. */
export function UnsentCard(): ReactElement | null {
  const { t } = useTranslation();
  const refused = useOutbox().entries.filter(({ refusal }) => refusal !== null);
  if (refused.length === 0) return null;
  return (
    <Card title={t('outbox.title')} icon="alert-circle-outline">
      {refused.map((entry) => (
        <Column key={entry.clientId} gap={space.sm}>
          <WrittenText text={textOf(entry)} />
          <QueuedStatus entry={entry} />
        </Column>
      ))}
    </Card>
  );
}
