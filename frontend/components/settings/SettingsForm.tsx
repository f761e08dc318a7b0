import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNotice, Screen } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { Failure } from '@/services/failure';

type SettingsFormProps = {
  title: string;
  dirty: boolean;
  pending: boolean;
  error: Failure | undefined;
  onSave: () => void;
  children: ReactNode;
};

export function SettingsForm({
  title,
  dirty,
  pending,
  error,
  onSave,
  children,
}: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const { dialog } = useLeaveGuard(dirty);
  return (
    <Screen narrow title={title} back="/settings">
      <Card>
        {children}
        <FailureNotice error={error} />
        <Button label={t('common.save')} loading={pending} disabled={!dirty} onPress={onSave} />
      </Card>
      {dialog}
    </Screen>
  );
}
