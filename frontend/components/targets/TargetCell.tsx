import type { PlanRow } from '@agency/core/target-plan';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { nameOf } from '@/components/creators/pace-look';
import { colors, radii, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isRtl } from '@/utils/bidi';
import type { Unsaved } from './use-cell-edits';

export interface CellActions {
  commit: (row: PlanRow, text: string) => void;
  discard: (creatorId: string) => void;
  /** Focuses the cell that many rows on, and says whether there is one. */
  move: (creatorId: string, step: number) => boolean;
  /** Typing is about to begin. */
  enter: () => void;
}

type Props = { row: PlanRow; unsaved: Unsaved | undefined; actions: CellActions; ref: Ref<TextInput> };

/** A target that is edited in place, as in a spreadsheet. Leaving the cell saves it. */
export function TargetCell({ row, unsaved, actions, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<{ text: string; basedOn: PlanRow }>();
  const [focused, setFocused] = useState(false);

  function commit(): void {
    if (draft) actions.commit(draft.basedOn, draft.text);
    setDraft(undefined);
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    if (key === 'Escape') {
      setDraft(undefined);
      actions.discard(row.id);
    }
    const step = { ArrowDown: 1, ArrowUp: -1, Tab: shiftKey ? -1 : 1 }[key];
    // Past either end, Tab leaves the table as usual.
    if (step && actions.move(row.id, step)) event.preventDefault();
  }

  function onSubmit(): void {
    if (!draft && unsaved) actions.commit(row, unsaved.text);
    if (!actions.move(row.id, 1)) commit();
  }

  return (
    <TextInput
      ref={ref}
      aria-label={t('targets.targetOf', { name: nameOf(row) })}
      aria-invalid={!!unsaved}
      inputMode="numeric"
      autoComplete="off"
      placeholder={t('pace.no_target')}
      placeholderTextColor={colors.muted}
      value={draft?.text ?? unsaved?.text ?? (row.target === null ? '' : format.number(row.target))}
      onChangeText={(text) => setDraft({ text, basedOn: draft?.basedOn ?? row })}
      onKeyPress={onKeyPress}
      onSubmitEditing={onSubmit}
      blurOnSubmit={false}
      // On the web this option selects a moment later, and would swallow a fast typist's first digit.
      selectTextOnFocus={Platform.OS !== 'web'}
      onFocus={({ target }) => {
        if (Platform.OS === 'web') (target as unknown as HTMLInputElement).select();
        setFocused(true);
        actions.enter();
      }}
      onBlur={() => {
        setFocused(false);
        commit();
      }}
      style={[styles.input, focused && styles.focused, unsaved && styles.invalid]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    height: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 15,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: isRtl ? 'left' : 'right',
    writingDirection: 'ltr',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error, backgroundColor: tones.red.fill },
});
