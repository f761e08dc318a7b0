import type { TargetRow } from '@agency/core/targets/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { rowFrame } from '@/components/pace/row-frame';
import { daysAndHoursText } from '@/components/pace/wording';
import { Checkbox, Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { useTargetWording } from './wording';

type Props = {
  row: TargetRow;
  editable: boolean;
  selected: boolean;
  onToggle: () => void;
  onEdit: () => void;
};

export function PhoneRow({ row, editable, selected, onToggle, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const note = [daysAndHoursText({ t, format }, row), wording.note(row)].filter(Boolean).join(' · ');
  const content = (
    <View style={styles.words}>
      <Row spread>
        <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
          {isolate(nameOf(row))}
        </Text>
        <Text
          variant={row.target === null ? 'body' : 'rowTitle'}
          color={row.target === null ? colors.muted : colors.primary}
          align="end"
        >
          {wording.target(row.target)}
        </Text>
      </Row>
      {note ? (
        <Text variant="caption" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
      <Row spread wrap gap={2}>
        <Text variant="caption">
          {t(row.estimated ? 'targets.phone.projected' : 'targets.phone.last', {
            value: format.number(row.lastResult),
          })}
        </Text>
        {row.requiredDaily ? (
          <Text variant="caption">
            {t('targets.phone.daily', { value: format.number(row.requiredDaily) })}
          </Text>
        ) : null}
      </Row>
    </View>
  );
  if (!editable) return <View style={[rowFrame.plain, styles.row, styles.padded]}>{content}</View>;
  return (
    <View style={[rowFrame.plain, styles.row, selected && rowFrame.selected]}>
      <Checkbox
        hideLabel
        label={t('targets.select', { name: nameOf(row) })}
        value={selected}
        onChange={onToggle}
      />
      <Touchable onPress={onEdit} style={styles.opener}>
        {content}
        <Icon name="chevron-forward" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm },
  padded: { paddingHorizontal: space.md },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingEnd: space.sm },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  name: { flex: 1 },
});
