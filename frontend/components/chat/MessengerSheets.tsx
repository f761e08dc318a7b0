import { chatApi, type PastedMessengers } from '@agency/core/chat/api';
import { PHONE_MESSENGERS, type PhoneMessenger } from '@agency/core/chat/messenger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SaveButton, Segmented, Sheet, Text, TextField, toast } from '@/components/ui';
import { space } from '@/constants/theme';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { pasteMessengers, setMessengerLink } from './endpoints';

const USUAL: { via: PhoneMessenger } = { via: 'whatsapp' };
const VERBATIM = { ltr: true, autoFocus: true, autoCapitalize: 'none', autoCorrect: false } as const;

type ChoiceProps = { value: PhoneMessenger; onChange: (via: PhoneMessenger) => void };

function MessengerChoice({ value, onChange }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={space.xs}>
      <Text variant="label">{t('chat.link.via')}</Text>
      <Segmented
        label={t('chat.link.via')}
        options={PHONE_MESSENGERS.map((via) => ({ value: via, label: t(`chat.messengers.${via}`) }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

type LinkProps = { creatorId: string; link: string | null; onClose: () => void };

export function LinkSheet({ creatorId, link, onClose }: LinkProps): ReactElement {
  const { t } = useTranslation();
  const store = useWrite(setMessengerLink, { quiet: true });
  const form = useSavingForm({
    schema: chatApi.setMessengerLink.body,
    values: { ...USUAL, link: link ?? '' },
    toInput: (typed) => ({ ...typed, link: typed.link.trim() || null }),
    save: ({ body, edits }) => store.run({ params: { id: creatorId }, body: { ...body, was: edits.was } }),
    onSaved: onClose,
  });
  // Only the server knows each country's phone numbers.
  const refused = form.failure?.code === 'invalid_request';

  return (
    <Sheet
      title={t('chat.link.title')}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SaveButton form={refused ? { ...form, failure: undefined } : form} />}
    >
      <TextField
        {...VERBATIM}
        {...form.text('link')}
        {...(refused && { error: t('chat.link.unsafe') })}
        label={t('chat.link.label')}
        help={t('chat.link.help')}
        onSubmitEditing={form.submit}
      />
      <MessengerChoice {...form.field('via')} />
    </Sheet>
  );
}

export function PasteNumbersSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useWrite(pasteMessengers, { quiet: true });
  const form = useSavingForm({
    schema: chatApi.pasteMessengers.body,
    values: { ...USUAL, text: '' },
    save: ({ body }) => store.run({ body }),
    onSaved: keepRefusedRows,
  });

  function keepRefusedRows({ saved, problems }: PastedMessengers): void {
    if (saved > 0) toast(t('chat.paste.saved', { count: saved }));
    if (problems.length === 0) return onClose();
    const rows = form.values.text.split(/\r\n?|\n/);
    const causes = [...new Set(problems.map(({ problem }) => problem))].map((cause) =>
      t(`chat.paste.${cause}`, { count: problems.filter(({ problem }) => problem === cause).length }),
    );
    form.set('text', problems.map(({ line }) => rows[line - 1]).join('\n'));
    form.setError('text', [t('chat.paste.left'), ...causes].join(' '));
  }

  return (
    <Sheet
      title={t('chat.paste.title')}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SaveButton form={form} />}
    >
      <TextField
        {...VERBATIM}
        {...form.text('text')}
        multiline
        numberOfLines={8}
        label={t('chat.paste.label')}
        help={t('chat.paste.help')}
      />
      <MessengerChoice {...form.field('via')} />
    </Sheet>
  );
}
