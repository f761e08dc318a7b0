import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '@/hooks/use-saving-form';
import { Button } from './Button';
import { FailureNotice } from './Notice';
import { useLeaveGuard } from './use-leave-guard';

type Props = {
  form: FormStatus;
  label?: string;
  disabled?: boolean;
  /** False where leaving loses nothing worth a question, as when signing in. */
  guard?: boolean;
};

/** Submits a form, shows that it is saving or why it failed, and asks before unsaved text is left. */
export function SaveButton({ form, label, disabled, guard = true }: Props): ReactElement {
  const { t } = useTranslation();
  const { dialog } = useLeaveGuard(guard && form.dirty, form.isDirtyNow);
  const takeTheirs = { label: t('form.useTheirs'), onPress: form.takeTheirs };
  return (
    <>
      <FailureNotice
        error={form.failure}
        action={form.failure?.code === 'edit_conflict' ? takeTheirs : undefined}
      />
      <Button
        label={label ?? t('common.save')}
        loading={form.saving}
        disabled={disabled}
        onPress={form.submit}
      />
      {dialog}
    </>
  );
}
