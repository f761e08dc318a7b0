import { sortOfView } from '@agency/core/roster/sort';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { SORT_LABELS } from './sorted-figures';
import type { RosterQuery } from './use-roster-query';

type Props = { shown: number; total: number; query: RosterQuery };

/** How many a search or filter leaves, and on a phone a chosen order, which pressing reverses. */
export function ListCaption({ shown, total, query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { wide } = useLayout();
  const { search, view, pace, tier, agent } = query.filter;
  const { key, descending } = query.sort;
  const usual = sortOfView(view);
  const showsOrder = !wide && (key !== usual.key || descending !== usual.descending);
  if (!showsOrder && !(search || pace || tier || agent)) return null;
  const label = t(SORT_LABELS[key]);
  return (
    <Row gap={0}>
      <Text variant="caption" muted aria-live="polite" style={styles.count}>
        {t('creators.shown', { shown: format.number(shown), total: format.number(total) })}
      </Text>
      {showsOrder && (
        <Button
          variant="text"
          compact
          icon={descending ? 'arrow-down' : 'arrow-up'}
          label={label}
          accessibilityLabel={`${label}: ${t(descending ? 'creators.descending' : 'creators.ascending')}`}
          onPress={() => query.setSort({ key, descending: !descending })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, minWidth: 64 },
});
