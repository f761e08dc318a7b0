import type { ActionStatus } from '@agency/core/today/actions';
import type { ActionItem } from '@agency/core/today/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Tag, Text, Touchable } from '@/components/ui';
import { colors, radii, space, tones } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { putCached, readCached } from '@/store/cache';
import { isolate } from '@/utils/bidi';
import { ActionSummary } from './ActionSummary';
import { Swipe } from './Swipe';

const MARKS = {
  done: { icon: 'checkmark-circle-outline', tone: 'green' },
  snoozed: { icon: 'alarm-outline', tone: 'blue' },
} as const;
type Mark = keyof typeof MARKS;

const SWIPES = { right: 'done', left: 'snoozed' } as const;

/** Shows a saved mark at once, without waiting for the list to be read again. */
function showMarked(marked: ActionItem): void {
  const morning = readCached('getToday');
  if (!morning) return;
  const actions = morning.actions.map((item) => (item.id === marked.id ? marked : item));
  putCached('getToday', undefined, { ...morning, actions });
}

type Props = { item: ActionItem };

export function ActionRow({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { wide } = useLayout();
  const save = useAction('markAction');
  const { displayName } = item.creator;
  const name = isolate(displayName);

  async function mark(status: ActionStatus): Promise<void> {
    const outcome = await save.run({ params: { id: item.id }, body: { status } });
    if (outcome.ok) showMarked(outcome.data);
  }

  function open(): void {
    router.push(`/creator/${item.creatorId}`);
  }

  if (item.status !== 'open') {
    return (
      <View style={styles.row}>
        <Touchable role="link" style={styles.handled} onPress={open}>
          <Text variant="strong" muted numberOfLines={1} style={styles.name}>
            {displayName}
          </Text>
          <Tag label={t(`today.status.${item.status}`)} {...MARKS[item.status]} />
        </Touchable>
        {canEdit && (
          <Button
            label={t('common.undo')}
            accessibilityLabel={t('today.mark.open', { name })}
            variant="text"
            compact
            disabled={save.pending}
            onPress={() => mark('open')}
          />
        )}
      </View>
    );
  }

  const button = (status: Mark): ReactElement => {
    const spoken = t(`today.mark.${status}`, { name });
    const shared = { icon: MARKS[status].icon, disabled: save.pending, onPress: () => mark(status) };
    return wide ? (
      <Button
        key={status}
        label={t(`today.verb.${status}`)}
        accessibilityLabel={spoken}
        variant="outlined"
        compact
        {...shared}
      />
    ) : (
      <IconButton key={status} label={spoken} {...shared} />
    );
  };

  return (
    <Swipe
      enabled={canEdit}
      underlay={(direction) => <Underlay status={SWIPES[direction]} />}
      onSwipe={(direction) => mark(SWIPES[direction])}
    >
      <View style={styles.row}>
        <Touchable role="link" style={styles.summary} onPress={open}>
          <ActionSummary item={item} />
        </Touchable>
        {canEdit && <View style={wide && styles.buttons}>{(Object.keys(MARKS) as Mark[]).map(button)}</View>}
      </View>
    </Swipe>
  );
}

function Underlay({ status }: { status: Mark }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = MARKS[status];
  return (
    <View aria-hidden style={[styles.underlay, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tones[tone].text} />
      <Text variant="label" tone={tone} align="center">
        {t(`today.verb.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: {
    flex: 1,
    paddingVertical: space.md,
    paddingStart: 16,
    paddingEnd: space.sm,
    borderRadius: radii.row,
  },
  handled: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: 16,
  },
  name: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  underlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
