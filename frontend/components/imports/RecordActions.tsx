import { mayBeOnePerson } from '@agency/core/imports/merging';
import type { Creator } from '@agency/core/roster/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/components/creators/use-roster';
import { Button, ConfirmDialog, FailureNotice, Loaded, Row, Select, Text, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useMonth } from '@/hooks/use-month';
import { useWrite } from '@/hooks/use-write';
import { deleteCreator, mergeCreators } from './endpoints';
import { nameOf } from './name-of';

type Props = { creator: Pick<Creator, 'id' | 'handle' | 'displayName' | 'portalCreatorId'> };
type DialogProps = Props & { onClose: () => void };

/** For the owner: merges a creator with another record of the same person, or deletes one who does not belong. */
export function RecordActions({ creator }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isOwner, canEdit } = useAgency();
  const [open, setOpen] = useState<'merge' | 'delete' | null>(null);
  if (!isOwner || !canEdit) return null;
  return (
    <Row wrap>
      <Button
        label={t('imports.merge.open')}
        icon="people-outline"
        variant="text"
        compact
        onPress={() => setOpen('merge')}
      />
      <Button
        label={t('imports.delete.open')}
        icon="trash-outline"
        variant="text"
        compact
        onPress={() => setOpen('delete')}
      />
      {open === 'merge' && <MergeDialog creator={creator} onClose={() => setOpen(null)} />}
      {open === 'delete' && <DeleteDialog creator={creator} onClose={() => setOpen(null)} />}
    </Row>
  );
}

function MergeDialog({ creator, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const roster = useRoster(useMonth().month);
  const merge = useWrite(mergeCreators, { quiet: true });
  const [otherId, setOtherId] = useState('');

  async function confirm(): Promise<void> {
    if (!(await merge.run({ params: { id: creator.id }, body: { otherId } })).ok) return;
    onClose();
    toast(t('imports.merge.done'));
  }

  return (
    <ConfirmDialog
      title={t('imports.merge.open')}
      message={t('imports.merge.help', { name: nameOf(creator) })}
      confirmLabel={t('imports.merge.confirm')}
      loading={merge.pending}
      disabled={otherId === ''}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Loaded query={roster}>
        {({ creators }) => {
          const options = creators
            .filter((other) => mayBeOnePerson(creator, other))
            .map((other) => ({
              value: other.id,
              label: nameOf(other),
              help: other.diamonds === null ? undefined : t('imports.diamonds', { count: other.diamonds }),
            }))
            .sort((one, other) => (one.label < other.label ? -1 : 1));
          return options.length === 0 ? (
            <Text variant="strong">{t('imports.merge.nobody')}</Text>
          ) : (
            <Select
              label={t('imports.merge.other')}
              value={otherId}
              options={options}
              onChange={setOtherId}
            />
          );
        }}
      </Loaded>
      <FailureNotice error={merge.error} />
    </ConfirmDialog>
  );
}

function DeleteDialog({ creator, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const remove = useWrite(deleteCreator, { quiet: true });

  async function confirm(): Promise<void> {
    if (!(await remove.run({ params: { id: creator.id } })).ok) return;
    onClose();
    router.dismissTo('/creators');
    toast(t('imports.delete.done'));
  }

  return (
    <ConfirmDialog
      danger
      title={t('imports.delete.title', { name: nameOf(creator) })}
      message={t('imports.delete.help')}
      confirmLabel={t('common.delete')}
      loading={remove.pending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <FailureNotice error={remove.error} />
    </ConfirmDialog>
  );
}
