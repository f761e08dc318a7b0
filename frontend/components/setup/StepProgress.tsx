import { SETUP_STEPS, type SetupStep } from '@agency/core/setup/steps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Text } from '@/components/ui';
import { space } from '@/constants/theme';

type Props = { step: SetupStep };

export function StepProgress({ step }: Props): ReactElement {
  const { t } = useTranslation();
  const number = SETUP_STEPS.indexOf(step) + 1;
  const label = t('setup.step', { number, total: SETUP_STEPS.length });
  return (
    <Column gap={space.sm}>
      <Text variant="eyebrow">{label}</Text>
      <ProgressBar value={number / SETUP_STEPS.length} label={label} />
    </Column>
  );
}
