import { useState } from 'react';
import type { z } from 'zod';
import { useForm, type Form } from './use-form';

/**
 * A form for something stored. Its first values may be an old copy from the cache, so it follows `stored`
 * until something is typed. `isEdited` tells which fields the person changed.
 */
export function useEditForm<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  stored: Values,
  toInput?: (values: Values) => unknown,
): Form<Values, z.output<Schema>> & { isEdited: (name: string) => boolean } {
  const form = useForm(schema, stored, toInput);
  const [shown, setShown] = useState(stored);
  if (!form.dirty && JSON.stringify(shown) !== JSON.stringify(stored)) {
    setShown(stored);
    form.reset(stored);
  }
  return { ...form, isEdited: (name) => form.values[name as keyof Values] !== shown[name as keyof Values] };
}
