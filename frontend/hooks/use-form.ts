import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

type Errors<Values> = Partial<Record<keyof Values, string>>;

export interface Form<Values, Parsed> {
  values: Values;
  errors: Errors<Values>;
  dirty: boolean;
  set: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  setError: (name: keyof Values, text: string) => void;
  reset: (values?: Values) => void;
  /** Props for a text field. */
  text: (name: keyof Values) => { value: string; onChangeText: (text: string) => void; error?: string };
  /** Props for any other control. */
  field: <Name extends keyof Values>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error?: string };
  submit: (onValid: (parsed: Parsed) => unknown) => () => void;
}

function issueText(t: TFunction, issue: z.core.$ZodIssue, typed: unknown): string {
  if (typed === null || typed === undefined || (typeof typed === 'string' && typed.trim() === ''))
    return t('form.required');
  if (issue.code === 'too_small')
    return t(issue.origin === 'string' ? 'form.tooShort' : 'form.tooSmall', {
      limit: Number(issue.minimum),
      count: Number(issue.minimum),
    });
  if (issue.code === 'too_big')
    return t(issue.origin === 'string' ? 'form.tooLong' : 'form.tooLarge', {
      limit: Number(issue.maximum),
      count: Number(issue.maximum),
    });
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('form.email');
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) return t('form.number');
  return t('form.invalid');
}

/** Holds typed values and checks them with the schema that the server checks them with. */
export function useForm<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  initial: Values,
  toInput?: (values: Values) => unknown,
): Form<Values, z.output<Schema>> {
  const { t } = useTranslation();
  const [start, setStart] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Errors<Values>>({});

  function set(name: keyof Values, value: unknown): void {
    setValues((before) => ({ ...before, [name]: value }));
    setErrors((before) => ({ ...before, [name]: undefined }));
  }

  return {
    values,
    errors,
    dirty: JSON.stringify(values) !== JSON.stringify(start),
    set,
    setError: (name, text) => setErrors((before) => ({ ...before, [name]: text })),
    reset(next = start) {
      setStart(next);
      setValues(next);
      setErrors({});
    },
    text: (name) => ({
      value: String(values[name] ?? ''),
      onChangeText: (text) => set(name, text),
      error: errors[name],
    }),
    field: (name) => ({ value: values[name], onChange: (value) => set(name, value), error: errors[name] }),
    submit: (onValid) => () => {
      const parsed = schema.safeParse(toInput ? toInput(values) : values);
      const found: Errors<Values> = {};
      for (const issue of parsed.error?.issues ?? []) {
        // The innermost name that the form knows, so a nested body can have flat fields.
        const name = [...issue.path].reverse().find((part) => part in values) as keyof Values;
        found[name] = found[name] ?? issueText(t, issue, values[name]);
      }
      setErrors(found);
      if (parsed.success) onValid(parsed.data);
    },
  };
}
