import { targetsOf } from '@agency/core/targets/edits';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { Icon } from '@/components/ui';
import { colors, radii, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { isRtl } from '@/utils/bidi';
import type { CellEdit, Typing } from './use-cell-edits';
import type { RowActions } from './use-row-actions';
import { useTargetWording } from './wording';

type Props = Omit<Typing, 'text'> & { edit: CellEdit | undefined; actions: RowActions };

/** A target that is edited in place, as in a spreadsheet. Leaving the cell saves it. */
export function TargetCell({ row, month, measure, edit, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useTargetWording();
  const [draft, showDraft] = useState<Typing>();
  const [focused, setFocused] = useState(false);
  const uncommitted = useRef<Typing>(undefined);
  const element = useRef<HTMLInputElement>(undefined);
  const refused = edit?.problem ? edit : undefined;
  const saving = !!edit && !refused;
  const settled = refused?.text ?? wording.typed(targetsOf(row)[measure]);
  const awaitsTyping = focused && !draft;

  // The browser's Back button takes the cell away without a blur.
  useEffect(
    () => () => {
      if (uncommitted.current) actions.commit(uncommitted.current);
    },
    [actions],
  );

  // Typing starts a fresh value, also after Escape, or after Enter in the last row.
  useLayoutEffect(() => {
    if (awaitsTyping) element.current?.select();
  }, [awaitsTyping, settled]);

  function setDraft(next: Typing | undefined): void {
    uncommitted.current = next;
    showDraft(next);
    actions.noteDraft(next && (() => setDraft(undefined)));
  }

  function commit(): void {
    if (draft) actions.commit(draft);
    setDraft(undefined);
  }

  function takeOver(input: HTMLInputElement): void {
    element.current = input;
    // A one-line field would join a pasted column into one huge number. react-native-web has no prop for this.
    input.onpaste = (event) => {
      if (!actions.paste(row.id, measure, event.clipboardData?.getData('text/plain') ?? '')) return;
      event.preventDefault();
      input.blur();
    };
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    if (key === 'Escape') {
      setDraft(undefined);
      actions.discard({ row, measure });
    }
    const step = { ArrowDown: 1, ArrowUp: -1, Tab: shiftKey ? -1 : 1 }[key];
    // Past either end, Tab leaves the table as usual.
    if (step && actions.move(row.id, measure, step, key === 'Tab' ? 'cells' : 'rows')) event.preventDefault();
  }

  function onSubmit(): void {
    if (!draft && refused) actions.commit({ month, row, measure, text: refused.text });
    if (!actions.move(row.id, measure, 1, 'rows')) commit();
  }

  return (
    <View style={measure === 'diamonds' ? styles.wide : styles.narrow}>
      <TextInput
        ref={(input) => actions.register(row.id, measure, input)}
        aria-label={wording.cellOf(measure, nameOf(row))}
        aria-invalid={!!refused}
        aria-busy={saving}
        inputMode="numeric"
        autoComplete="off"
        placeholder={measure === 'diamonds' ? t('pace.no_target') : undefined}
        placeholderTextColor={colors.muted}
        value={draft?.text ?? settled}
        onChangeText={(text) => setDraft({ month, row, measure, ...draft, text })}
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
        style={[styles.input, saving && styles.saving, focused && styles.focused, refused && styles.invalid]}
      />
      {saving && (
        <View style={styles.mark}>
          <Icon name="time-outline" size={16} color={tones.amber.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  narrow: { width: 68 },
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
  saving: { borderStyle: 'dashed', backgroundColor: tones.amber.fill },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error, backgroundColor: tones.red.fill },
  mark: {
    position: 'absolute',
    start: 6,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
