import { editsBetween, type Edits } from '@agency/core/contract/edits';
import { useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import type { Failure, Outcome } from '@/services/failure';
import { checkFields } from './field-errors';

/** What `SaveButton` needs of a form. */
export interface FormStatus {
  dirty: boolean;
  saving: boolean;
  /** Why the last save failed. */
  failure: Failure | undefined;
  submit: () => void;
  /** After a conflict, shows the stored value in each field that someone else has changed. */
  takeTheirs: () => void;
  /** `dirty` as it is at this moment, for code that runs before the next render. */
  isDirtyNow: () => boolean;
}

interface TextProps {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  ref: (input: TextInput | null) => void;
}

export interface SavingForm<Values> extends FormStatus {
  values: Values;
  errors: Partial<Record<keyof Values, string>>;
  set: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  setError: (name: keyof Values, text: string) => void;
  /** Drops what was typed, and shows the stored values. */
  revert: () => void;
  /** Props for a text field. */
  text: (name: keyof Values) => TextProps;
  /** Props for any other control. */
  field: <Name extends keyof Values>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
}

interface Options<Body extends object, Values, Reply> {
  schema: z.ZodType<Body>;
  /** Blank for something new. For something stored, each field follows these until it is edited. */
  values: Values;
  /** From the fields to the schema's input, as for numbers that are held as text. */
  toInput?: (values: Values) => object;
  /** `body` has every field. `edits` has those that were changed, and in `was` what they were changed from. */
  save: (sent: { body: Body; edits: Edits<Body> }) => Promise<Outcome<Reply>>;
  onSaved?: (reply: Reply) => unknown;
}

/** A quick server answers between the two taps of a double tap. */
const DOUBLE_TAP_MS = 500;

export function useSavingForm<Body extends object, Values extends FieldValues, Reply>({
  schema,
  values: stored,
  toInput = (values) => values,
  save,
  onSaved,
}: Options<Body, Values, Reply>): SavingForm<Values> {
  'use no memo'; // react-hook-form changes its state objects in place.
  type Name = Path<Values>;
  const { t } = useTranslation();
  const resolver = (typed: Values): object => {
    const { body = {}, errors } = checkFields(t, schema, toInput(typed), typed);
    return { values: body, errors };
  };
  const form = useForm<Values, unknown, Body>({
    values: stored,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: resolver as Resolver<Values, unknown, Body>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const { isDirty, isSubmitting, dirtyFields, errors: faults } = form.formState;
  const [failure, setFailure] = useState<Failure>();
  /** What each edited field held when its editing began. */
  const [origins, setOrigins] = useState<Partial<Values>>({});
  const inputs = useRef(new Map<keyof Values, TextInput | null>());
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');
  const savedAt = useRef(0);
  const conflict = failure?.code === 'edit_conflict' ? failure : undefined;

  function set(name: keyof Values, value: unknown): void {
    const origin = form.getValues(name as Name);
    if (!form.getFieldState(name as Name).isDirty) setOrigins((others) => ({ ...others, [name]: origin }));
    if (stage.current === 'saved') stage.current = 'editing';
    form.setValue(name as Name, value as PathValue<Values, Name>, { shouldDirty: true });
    form.clearErrors(name as Name);
  }

  function editsIn(body: Body, typed: Values): Edits<Body> {
    const edited = Object.entries(origins).filter(([name]) => form.getFieldState(name as Name).isDirty);
    const before = toInput({ ...typed, ...Object.fromEntries(edited) });
    const edits = editsBetween(schema.safeParse(before).data ?? (before as Body), body);
    // Having been told of the other change, the user replaces it by saving again.
    return { ...edits, was: { ...edits.was, ...(conflict?.details.current as object | undefined) } };
  }

  async function send(body: Body): Promise<void> {
    if (stage.current === 'saving') return;
    if (stage.current === 'saved' && performance.now() - savedAt.current < DOUBLE_TAP_MS) return;
    stage.current = 'saving';
    const sent = { ...form.getValues() };
    const edits = editsIn(body, sent);
    setFailure(undefined);
    const outcome = await save({ body, edits }).finally(() => (stage.current = 'editing'));
    if (!outcome.ok) return setFailure(outcome.error);
    stage.current = 'saved';
    savedAt.current = performance.now();
    // What was typed while it was saving stays, as a new edit.
    form.reset(sent, { keepValues: true, keepDirtyValues: false });
    setOrigins(sent);
    await onSaved?.(outcome.data);
  }

  function focusFirstOf(found: object): void {
    [...inputs.current].find(([name]) => name in found)?.[1]?.focus();
  }

  function isContested(name: keyof Values): boolean {
    return name in dirtyFields && JSON.stringify(stored[name]) !== JSON.stringify(origins[name]);
  }

  function theirVersionOf(name: keyof Values): string | undefined {
    return conflict && isContested(name) ? t('form.theirs', { value: stored[name] || '–' }) : undefined;
  }

  const errors = Object.fromEntries(
    Object.entries(faults).map(([name, fault]) => [name, fault?.message]),
  ) as SavingForm<Values>['errors'];

  return {
    values,
    errors,
    dirty: isDirty,
    saving: isSubmitting,
    failure,
    set,
    setError: (name, message) => form.setError(name as Name, { message }),
    submit: () => void form.handleSubmit(send, focusFirstOf)(),
    revert() {
      form.reset(stored, { keepDirtyValues: false, keepErrors: false });
      setFailure(undefined);
    },
    takeTheirs() {
      Object.keys(stored)
        .filter(isContested)
        .forEach((name) => set(name, stored[name]));
      setFailure(undefined);
    },
    isDirtyNow: () => isDirty && stage.current !== 'saved',
    text: (name) => ({
      value: String(values[name] ?? ''),
      onChangeText: (text) => set(name, text),
      error: errors[name] ?? theirVersionOf(name),
      ref: (input) => void inputs.current.set(name, input),
    }),
    field: (name) => ({ value: values[name], onChange: (value) => set(name, value), error: errors[name] }),
  };
}
