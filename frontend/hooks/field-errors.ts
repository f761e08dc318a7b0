import { hasVisibleText } from '@agency/core/text/typed-text';
import type { TFunction } from 'i18next';
import { z } from 'zod';

const NUMBERS = ['number', 'int'];

/** Says which numbers a field takes. zod gives a field without an upper limit the largest safe integer. */
function allowedNumbers(t: TFunction, { minValue, maxValue, format }: z.ZodNumber): string {
  const least = Math.max(minValue ?? 0, 0);
  const kind = format?.includes('int') ? 'whole' : 'number';
  return maxValue !== null && maxValue < Number.MAX_SAFE_INTEGER
    ? t(`form.${kind}Between`, { least, most: maxValue })
    : t(`form.${kind}From`, { least });
}

function textOf(t: TFunction, issue: z.core.$ZodIssue, typed: unknown): string {
  if (issue.code === 'invalid_format' && issue.format === 'date') return t('form.date');
  if (typed === null || typed === undefined || (typeof typed === 'string' && !hasVisibleText(typed)))
    return t('form.required');
  if (issue.code === 'too_small')
    return issue.origin === 'string'
      ? t('form.tooShort', { count: Number(issue.minimum) })
      : t(issue.inclusive ? 'form.tooSmall' : 'form.notAbove', { limit: Number(issue.minimum) });
  if (issue.code === 'too_big')
    return issue.origin === 'string'
      ? t('form.tooLong', { count: Number(issue.maximum) })
      : t('form.tooLarge', { limit: Number(issue.maximum) });
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('form.email');
  if (issue.code === 'invalid_type' && NUMBERS.includes(issue.expected)) return issue.message;
  return t('form.invalid');
}

/** Checks a form's input with the schema that the server checks it with, and words each field's first fault. */
export function checkFields<Schema extends z.ZodType>(
  t: TFunction,
  schema: Schema,
  input: unknown,
  typed: Record<string, unknown>,
): { body?: z.output<Schema>; errors: Record<string, { type: string; message: string }> } {
  const { data, error } = schema.safeParse(input, {
    error: ({ inst }) => (inst instanceof z.ZodNumber ? allowedNumbers(t, inst) : t('form.number')),
  });
  const errors: Record<string, { type: string; message: string }> = {};
  for (const issue of error?.issues ?? []) {
    // The innermost name that the form knows, so a nested body can have flat fields.
    const names = [...issue.path.map(String).reverse(), ...Object.keys(typed)];
    const name = names.find((part) => part in typed) ?? '';
    errors[name] ??= { type: issue.code, message: textOf(t, issue, typed[name]) };
  }
  return { body: data, errors };
}
