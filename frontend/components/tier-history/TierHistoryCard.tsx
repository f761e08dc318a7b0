import type { TierMonth } from '@agency/core/tiers/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Properties, PropertyRow, Row, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const MOVE_LOOKS = {
  ranked_up: { tone: 'green', icon: 'arrow-up' },
  maintained: { tone: 'grey', icon: 'remove' },
  not_maintained: { tone: 'amber', icon: 'arrow-down' },
} as const;

type Props = { months: TierMonth[] };

export function TierHistoryCard({ months }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('tierHistory.title')} icon="trophy-outline" collapsible>
      {months.length === 0 ? (
        <Text muted>{t('tierHistory.none')}</Text>
      ) : (
        <Properties>
          {months.map(({ month, tier, tierMove }) => (
            <PropertyRow
              key={month}
              label={format.month(month)}
              value={
                <Row gap={space.sm} wrap>
                  {tierMove && <Tag label={t(`tierHistory.${tierMove}`)} {...MOVE_LOOKS[tierMove]} />}
                  {tier !== null && <Text variant="strong">{t('figures.tierNamed', { tier })}</Text>}
                </Row>
              }
            />
          ))}
        </Properties>
      )}
    </Card>
  );
}
