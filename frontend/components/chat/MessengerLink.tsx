import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconButton, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { LinkSheet } from './MessengerSheets';
import { openMessenger } from './open-messenger';

type Props = { creatorId: string; link: string | null };

/** Says that a creator's thread is only a log, and leads to where the creator can really be reached. */
export function MessengerLink({ creatorId, link }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  return (
    <Column gap={space.sm}>
      <Text variant="caption" muted>
        {t('chat.logOnly')}
      </Text>
      <Row gap={space.xs}>
        {link && (
          <Button
            compact
            variant="outlined"
            icon="open-outline"
            label={t('chat.link.open')}
            onPress={() => openMessenger(link)}
          />
        )}
        {canEdit && link && <IconButton icon="create-outline" label={t('chat.link.edit')} onPress={edit} />}
        {canEdit && !link && (
          <Button compact variant="outlined" icon="link-outline" label={t('chat.link.add')} onPress={edit} />
        )}
      </Row>
      {editing && <LinkSheet creatorId={creatorId} link={link} onClose={() => setEditing(false)} />}
    </Column>
  );
}
