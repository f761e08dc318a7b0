import { foldText } from '@agency/core/text/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Field, inputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  help?: string;
  /** Other words that a search finds it by. */
  keywords?: readonly string[];
}

type Props<Value> = FieldProps & {
  value: Value | null | undefined;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Draws the control as a borderless button with this icon. */
  icon?: IconName;
  disabled?: boolean;
};

const SEARCH_FROM = 12;

/** Folding thousands of keywords again on every keystroke would be most of a search's cost. */
const foldedWords = new WeakMap<object, string[]>();

/** Names that match come first. An option that is found by a keyword shows that keyword. */
function matching<Value>(options: readonly Option<Value>[], typed: string): readonly Option<Value>[] {
  const query = foldText(typed.trim());
  if (query === '') return options;
  const found = options.flatMap((option) => {
    const words = [`${option.label} ${option.help ?? ''}`, ...(option.keywords ?? [])];
    const folded = foldedWords.get(option) ?? words.map(foldText);
    foldedWords.set(option, folded);
    const place = folded.findIndex((word) => word.includes(query));
    if (place === -1) return [];
    return [{ rank: Math.sign(place), option: place === 0 ? option : { ...option, help: words[place] } }];
  });
  return found.sort((one, other) => one.rank - other.rank).map(({ option }) => option);
}

export function Select<Value extends string | number | null>({
  value,
  options,
  onChange,
  placeholder,
  icon,
  disabled,
  ...field
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  const long = options.length >= SEARCH_FROM;

  function close(): void {
    setOpen(false);
    setSearch('');
  }

  function choice(option: Option<Value>): ReactElement {
    const checked = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={checked}
        onPress={() => {
          close();
          onChange(option.value);
        }}
        style={[styles.option, checked && styles.chosen]}
      >
        <View style={styles.words}>
          <Text variant={checked ? 'strong' : 'body'}>{option.label}</Text>
          {option.help ? <Text variant="caption">{option.help}</Text> : null}
        </View>
        {checked && <Icon name="checkmark" />}
      </Touchable>
    );
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[inputStyles.box, icon && styles.bare, !!field.error && inputStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Text muted={!chosen} numberOfLines={1} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.muted} />
      </Touchable>
      {open && (
        <Sheet title={field.label} onClose={close} fill={long}>
          {long ? (
            <>
              <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
              <FlatList
                data={matching(options, search)}
                keyExtractor={(option) => String(option.value)}
                renderItem={({ item }) => choice(item)}
                initialNumToRender={30}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={<Text muted>{t('common.noMatches')}</Text>}
              />
            </>
          ) : (
            <View role="radiogroup" aria-label={field.label}>
              {options.map(choice)}
            </View>
          )}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  bare: { borderWidth: 0, backgroundColor: 'transparent' },
  value: { flexGrow: 1, fontSize: 15 },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.page },
  words: { flex: 1 },
});
