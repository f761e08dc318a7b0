import { messengerLinkOf } from '@agency/core/chat/messenger';
import * as Linking from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  Button,
  Column,
  FailureNotice,
  IconButton,
  Row,
  Sheet,
  Text,
  TextField,
  toast,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';

type Props = { creatorId: string; link: string | null };

function LinkSheet({ creatorId, link, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const save = useAction('setMessengerLink', { quiet: true });
  const [typed, setTyped] = useState(link ?? '');
  const [refused, setRefused] = useState(false);

  async function submit(): Promise<void> {
    const safe = messengerLinkOf(typed);
    if (safe === null && typed.trim() !== '') return setRefused(true);
    if ((await save.run({ params: { id: creatorId }, body: { link: safe } })).ok) onClose();
  }

  return (
    <Sheet
      title={t('chat.link.title')}
      onClose={onClose}
      dirty={typed !== (link ?? '')}
      footer={<Button label={t('common.save')} loading={save.pending} onPress={submit} />}
    >
      <TextField
        ltr
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
        label={t('chat.link.label')}
        help={t('chat.link.help')}
        error={refused ? t('chat.link.unsafe') : undefined}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setRefused(false);
        }}
        onSubmitEditing={submit}
      />
      <FailureNotice error={save.error} />
    </Sheet>
  );
}

/** Says that a creator's thread is only a log, and leads to where the creator can really be reached. */
export function MessengerLink({ creatorId, link }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  function open(address: string): void {
    // On the web, expo-linking would replace the app with the messenger's page.
    if (Platform.OS === 'web') window.open(address, '_blank', 'noopener,noreferrer');
    else Linking.openURL(address).catch(() => toast(t('chat.link.noApp'), { tone: 'red' }));
  }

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
            onPress={() => open(link)}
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
