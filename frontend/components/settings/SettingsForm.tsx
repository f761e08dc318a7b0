import type { ReactElement, ReactNode } from 'react';
import { Card, SaveButton, Screen } from '@/components/ui';
import type { FormStatus } from '@/hooks/use-saving-form';

type Props = { title: string; form: FormStatus; children: ReactNode };

export function SettingsForm({ title, form, children }: Props): ReactElement {
  return (
    <Screen narrow title={title} back="/settings" footer={<SaveButton form={form} disabled={!form.dirty} />}>
      <Card>{children}</Card>
    </Screen>
  );
}
