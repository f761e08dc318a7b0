import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, Properties, PropertyRow, Row, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';

const MOVE_LOOKS = {
  ranked_up: { tone: 'green', icon: 'arrow-up' },
  maintained: { tone: 'grey', icon: 'remove' },
  not_maintained: { tone: 'amber', icon: 'arrow-down' },
} as const;

type Props = { creatorId: string };

export function TierHistoryCard({ creatorId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCall('getTierHistory', { params: { id: creatorId } });
  return (
    <Card title={t('tierHistory.title')} icon="trophy-outline" collapsible>
      <Loaded query={query}>
        {({ months }) =>
          months.length === 0 ? (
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
          )
        }
      </Loaded>
    </Card>
  );
}
