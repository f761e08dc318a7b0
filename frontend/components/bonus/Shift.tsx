import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';

type Props = { label: string; before: string; after: string };

/** A line of a preview. */
export function Shift({ label, before, after }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="group" aria-label={t('bonus.shift', { label, before, after })}>
      <Row spread wrap gap={space.xs}>
        <Text muted>{label}</Text>
        <Row wrap gap={space.xs}>
          <Text muted>{before}</Text>
          <Icon name="arrow-forward" size={14} color={colors.muted} />
          <Text variant="strong">{after}</Text>
        </Row>
      </Row>
    </View>
  );
}
