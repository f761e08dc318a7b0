import type { NoteContent } from '@agency/core/coaching/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WrittenText } from '@/components/ui/WrittenText';
import { Row, Tag, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';

type Props = {
  note: NoteContent & { followUpDone?: boolean };
  author?: string;
  action?: ReactNode;
  children?: ReactNode;
};

function FollowUpTag({ day, done }: { day: string; done?: boolean }): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().day(day);
  const { today } = useAgency().agency;
  if (done) return <Tag tone="green" icon="checkmark" label={t('notes.followUpDone', { date })} />;
  if (day <= today) return <Tag tone="amber" icon="alarm-outline" label={t('notes.followUpDue', { date })} />;
  return <Tag tone="blue" icon="calendar-outline" label={t('notes.followUpOn', { date })} />;
}

export function NoteCard({ note, author, action, children }: Props): ReactElement {
  const format = useFormat();
  return (
    <View testID="note" style={styles.note}>
      <Row>
        <View style={styles.heading}>
          <Text variant="rowTitle">{format.fullDay(note.date)}</Text>
          {author && (
            <Text variant="caption" muted>
              {author}
            </Text>
          )}
        </View>
        {action}
      </Row>
      {note.topics.length > 0 && (
        <Row wrap gap={space.sm}>
          {note.topics.map((topic) => (
            <Tag key={topic} tone="violet" label={topic} />
          ))}
        </Row>
      )}
      {note.actions !== '' && <WrittenText text={note.actions} />}
      {note.followUp && <FollowUpTag day={note.followUp} done={note.followUpDone} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
  heading: { flex: 1 },
});
