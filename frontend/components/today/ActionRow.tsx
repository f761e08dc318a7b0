import type { Day } from '@agency/core/calendar/dates';
import type { ActionItem, Marking } from '@agency/core/today/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writeToCreator } from '@/components/chat/open-messenger';
import { useOutbox } from '@/components/outbox/use-outbox';
import { nameOf } from '@/components/pace/pace-look';
import { Button, Icon, IconButton, Text, toast } from '@/components/ui';
import { space, tones } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useWrite } from '@/hooks/use-write';
import { failureText } from '@/services/failure';
import { isolate } from '@/utils/bidi';
import { ActionSummary, LastContact } from './ActionSummary';
import { markAction } from './endpoints';
import { HandledRow } from './HandledRow';
import { MARK_LOOK, rowStyles, type Mark } from './row-look';
import { Swipe } from './Swipe';

const SWIPES = { right: 'done', left: 'snoozed' } as const;

type Props = {
  item: ActionItem;
  today: Day;
  messageText: (item: ActionItem) => string;
  /** What is under the finger is about to change. */
  onMove: () => void;
};

export function ActionRow({ item, today, messageText, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { twoColumns } = useLayout();
  const { queue } = useOutbox();
  const save = useWrite(markAction, { quiet: true });
  /** The text that was handed to the messenger, until it is logged or dropped. */
  const [written, setWritten] = useState<string | null>(null);
  const name = isolate(nameOf(item.creator));

  async function mark(body: Marking): Promise<void> {
    onMove();
    const outcome = await save.run({ params: { id: item.id }, body });
    if (outcome.ok) return;
    if (outcome.error.code === 'not_found') toast(t('today.list.changed'));
    else toast(failureText(t, outcome.error), { tone: 'red' });
  }

  function offerToLog(text: string | null): void {
    onMove();
    setWritten(text);
  }

  function write(): void {
    const text = messageText(item);
    writeToCreator(item.messengerLink, text);
    offerToLog(text);
  }

  function log(body: string): void {
    queue({ kind: 'message', threadId: item.creatorId, body });
    setWritten(null);
    void mark({ status: 'done' });
  }

  if (item.status !== 'open') {
    return <HandledRow item={item} status={item.status} today={today} saving={save.pending} onMark={mark} />;
  }

  const markButton = (status: Mark): ReactElement => {
    const spoken = t(`today.mark.${status}`, { name });
    const shared = { icon: MARK_LOOK[status].icon, onPress: () => mark({ status }) };
    if (!twoColumns) return <IconButton label={spoken} disabled={save.pending} {...shared} />;
    return (
      <Button
        label={t(`today.verb.${status}`)}
        accessibilityLabel={spoken}
        variant="text"
        disabled={save.pending}
        {...shared}
      />
    );
  };
  const buttons =
    written === null ? (
      <>
        <Button
          compact
          variant={twoColumns ? 'outlined' : 'text'}
          icon="paper-plane-outline"
          label={t('today.message.verb')}
          accessibilityLabel={t('today.message.to', { name })}
          onPress={write}
        />
        {markButton('snoozed')}
        {markButton('done')}
      </>
    ) : (
      <>
        <Button
          compact
          icon="checkmark"
          label={t('today.message.log')}
          onPress={() => log(written)}
          style={styles.log}
        />
        <IconButton icon="close" label={t('today.message.unsent')} onPress={() => offerToLog(null)} />
      </>
    );

  return (
    <Swipe
      enabled={canEdit && !save.pending}
      underlay={(direction) => <Underlay status={SWIPES[direction]} />}
      onSwipe={(direction) => mark({ status: SWIPES[direction] })}
    >
      <View testID="action" style={[rowStyles.frame, twoColumns && styles.across]}>
        <View style={twoColumns && styles.grow}>
          <ActionSummary item={item} />
        </View>
        <View style={[styles.foot, twoColumns && styles.wideFoot]}>
          {written === null && (
            <View style={twoColumns ? styles.wideContact : styles.grow}>
              <LastContact item={item} />
            </View>
          )}
          {canEdit && buttons}
        </View>
      </View>
    </Swipe>
  );
}

function Underlay({ status }: { status: Mark }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = MARK_LOOK[status];
  return (
    <View style={[styles.underlay, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tones[tone].text} />
      <Text variant="label" tone={tone} align="center">
        {t(`today.verb.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  foot: { flexDirection: 'row', alignItems: 'center', minHeight: 32, paddingStart: space.md, paddingEnd: 2 },
  wideFoot: { gap: space.xs, paddingEnd: space.sm },
  wideContact: { width: 130, marginEnd: space.sm },
  log: { flexGrow: 1, flexShrink: 1, marginVertical: space.sm },
  underlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
