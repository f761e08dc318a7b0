import type { TargetRow } from '@agency/core/targets/table';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { colors, radii, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isRtl } from '@/utils/bidi';
import type { Unsaved } from './use-cell-edits';
import type { RowActions } from './use-row-actions';

type Props = { row: TargetRow; unsaved: Unsaved | undefined; actions: RowActions };

/** What is being typed, and the row as it was when typing began. */
type Draft = { text: string; basedOn: TargetRow };

/** A target that is edited in place, as in a spreadsheet. Leaving the cell saves it. */
export function TargetCell({ row, unsaved, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, showDraft] = useState<Draft>();
  const [focused, setFocused] = useState(false);
  const uncommitted = useRef<Draft>(undefined);

  // The browser's Back button takes the cell away without a blur.
  useEffect(
    () => () => {
      if (uncommitted.current) actions.commit(uncommitted.current.basedOn, uncommitted.current.text);
    },
    [actions],
  );

  function setDraft(next: Draft | undefined): void {
    uncommitted.current = next;
    showDraft(next);
  }

  function commit(): void {
    if (draft) actions.commit(draft.basedOn, draft.text);
    setDraft(undefined);
  }

  function takeOver(input: HTMLInputElement): void {
    input.select();
    // A one-line field would join a pasted column into one huge number. react-native-web has no prop for this.
    input.onpaste = (event) => {
      if (!actions.paste(row.id, event.clipboardData?.getData('text/plain') ?? '')) return;
      event.preventDefault();
      input.blur();
    };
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
      ref={(input) => actions.register(row.id, input)}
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
        if (Platform.OS === 'web') takeOver(target as unknown as HTMLInputElement);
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
