import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import type { RosterQuery } from './use-roster-query';
import { SORT_LABELS } from './FilterSheet';

type Props = { shown: number; total: number; query: RosterQuery; onSelect?: () => void };

/** How many are listed and in what order. Pressing the order reverses it. */
export function ListCaption({ shown, total, query, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { key, descending } = query.sort;
  const label = t(SORT_LABELS[key]);
  return (
    <Row gap={0}>
      <Text variant="caption" muted aria-live="polite" style={styles.count}>
        {t('creators.shown', { shown: format.number(shown), total: format.number(total) })}
      </Text>
      <Button
        variant="text"
        compact
        icon={descending ? 'arrow-down' : 'arrow-up'}
        label={label}
        accessibilityLabel={`${label}: ${t(descending ? 'creators.descending' : 'creators.ascending')}`}
        onPress={() => query.setSort({ key, descending: !descending })}
      />
      {onSelect && <IconButton icon="checkbox-outline" label={t('creators.select')} onPress={onSelect} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, minWidth: 64 },
});
