import type { Day } from '@agency/core/calendar/dates';
import { snoozeRange } from '@agency/core/today/actions';
import type { ActionItem, Marking } from '@agency/core/today/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { Button, IconButton, Tag, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { MARK_LOOK, rowStyles, type Mark } from './row-look';
import { SnoozeSheet } from './SnoozeSheet';

type Props = {
  item: ActionItem;
  status: Mark;
  today: Day;
  saving: boolean;
  onMark: (marking: Marking) => void;
};

export function HandledRow({ item, status, today, saving, onMark }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const [choosing, setChoosing] = useState(false);
  const { until } = item;
  const name = nameOf(item.creator);
  const spoken = { name: isolate(name) };
  const isLater = until !== null && until !== snoozeRange(today).first;
  const state = isLater ? t('today.status.backOn', { date: format.day(until) }) : t(`today.status.${status}`);

  return (
    <View testID="action" style={[rowStyles.frame, styles.row]}>
      <Touchable role="link" style={styles.summary} onPress={() => router.push(`/creator/${item.creatorId}`)}>
        <Text variant="strong" muted numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {saving ? (
          <Tag label={t('today.status.saving')} icon="time-outline" />
        ) : (
          <Tag label={state} {...MARK_LOOK[status]} />
        )}
      </Touchable>
      {canEdit && until && (
        <IconButton
          icon="calendar-outline"
          label={t('today.mark.later', spoken)}
          disabled={saving}
          onPress={() => setChoosing(true)}
        />
      )}
      {canEdit && (
        <Button
          label={t('common.undo')}
          accessibilityLabel={t('today.mark.open', spoken)}
          variant="text"
          disabled={saving}
          onPress={() => onMark({ status: 'open' })}
        />
      )}
      {choosing && (
        <SnoozeSheet
          title={name}
          today={today}
          until={until}
          onChoose={(day) => onMark({ status: 'snoozed', until: day })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: 52,
    paddingStart: space.md,
  },
  name: { maxWidth: '100%' },
});
