import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, FailureNotice, Notice, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { getFigureSources, removeSampleCreators } from './endpoints';

/** Offers the owner to remove the invented creators, while the agency has any. */
export function SampleNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isOwner, canEdit } = useAgency();
  const count = useRead(getFigureSources, undefined, { skip: !isOwner || !canEdit }).data?.sampleCreators;
  const remove = useWrite(removeSampleCreators, { quiet: true });
  const [asking, setAsking] = useState(false);
  if (!count) return null;

  async function confirm(): Promise<void> {
    if (!(await remove.run()).ok) return;
    setAsking(false);
    toast(t('portal.sample.removed'));
  }

  return (
    <>
      <Notice
        tone="blue"
        icon="flask-outline"
        message={t('portal.sample.present', { count })}
        action={{ label: t('common.remove'), onPress: () => setAsking(true) }}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={t('portal.sample.remove')}
          message={t('portal.sample.removeHelp')}
          confirmLabel={t('common.remove')}
          loading={remove.pending}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          <FailureNotice error={remove.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
