import type { Review } from '@agency/core/team/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Loaded, Properties, PropertyRow, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useMonth } from '@/hooks/use-month';
import { useRead } from '@/hooks/use-read';
import { listReviews } from './endpoints';

type Props = { agentId: string };

/** Beyond this many times last month's diamonds, two numbers say more than a percentage. */
const MOST_TIMES = 4;

const COUNTS = ['handled', 'notesWritten', 'followUpsOverdue', 'joins', 'quits'] as const;

/** "8% more than by 9 Mar", or nothing when there is no last month to compare with. */
function Trend({ review: { diamonds, lastMonth } }: { review: Review }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (diamonds === null || !lastMonth?.diamonds) return null;
  if (diamonds > lastMonth.diamonds * MOST_TIMES) {
    const before = format.number(lastMonth.diamonds);
    const label = t('review.diamondsBy', { date: format.day(lastMonth.through) });
    return (
      <Text variant="label" tone="green">
        {t('review.against', {
          label,
          before: lastMonth.estimated ? t('review.about', { value: before }) : before,
          now: format.number(diamonds),
        })}
      </Text>
    );
  }
  const isUp = diamonds >= lastMonth.diamonds;
  const share = format.percent(Math.abs(diamonds / lastMonth.diamonds - 1));
  const values = {
    share: lastMonth.estimated ? t('review.about', { value: share }) : share,
    date: format.day(lastMonth.through),
  };
  return (
    <Text variant="label" tone={isUp ? 'green' : 'red'}>
      {t(isUp ? 'review.more' : 'review.less', values)}
    </Text>
  );
}

/** An agent's review in two lines, for their row on Team. All rows share one read. */
export function ReviewLines({ agentId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { query } = useMonth();
  const review = useRead(listReviews, { query }).data?.reviews.find((each) => each.agentId === agentId);
  if (!review) return null;
  return (
    <Column gap={0}>
      <Trend review={review} />
      <Row wrap style={styles.counts}>
        {COUNTS.map((name) => (
          <Text key={name} variant="caption" muted>
            {t(`review.count.${name}`, { count: review[name] })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

export function ReviewCard({ agentId }: Props): ReactElement {
  const { t } = useTranslation();
  const { query } = useMonth();
  const reading = useRead(listReviews, { query });
  const review = reading.data?.reviews.find((each) => each.agentId === agentId);
  return (
    <Card title={t('review.title')} icon="clipboard-outline">
      <Loaded query={reading}>{() => review && <ReviewRows review={review} />}</Loaded>
    </Card>
  );
}

function ReviewRows({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { through, diamonds, lastMonth } = review;
  const before = format.number(lastMonth?.diamonds ?? null);
  return (
    <>
      <Trend review={review} />
      <Properties>
        {through && (
          <PropertyRow
            label={t('review.diamondsBy', { date: format.day(through) })}
            value={format.number(diamonds)}
          />
        )}
        {lastMonth && (
          <PropertyRow
            label={t('review.diamondsBy', { date: format.day(lastMonth.through) })}
            help={t('review.sameCreators')}
            value={lastMonth.estimated ? t('review.about', { value: before }) : before}
          />
        )}
        {COUNTS.map((name) => (
          <PropertyRow key={name} label={t(`review.label.${name}`)} value={format.number(review[name])} />
        ))}
      </Properties>
    </>
  );
}

const styles = StyleSheet.create({
  counts: { columnGap: space.md, rowGap: 0 },
});
