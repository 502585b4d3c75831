import {Refusal} from '@stampwell/domain';
import {useRef} from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from 'react-hook-form';
import type * as z from 'zod';
import {describeError} from '../services/api/errors';
import {createSchemaResolver} from '../utils/createSchemaResolver';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Whatever it throws is passed to `showError`. */
  onSubmit(values: Output): unknown;
}

/** react-hook-form with a zod schema, plus `submit` and `showError`. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: createSchemaResolver(schema),
    defaultValues,
  });
  const isSubmitting = useRef(false);

  /** Shows a refusal's messages beside their fields, and any other error in `FormError`. */
  function showError(error: unknown) {
    const fieldMessages = Object.entries(
      (error instanceof Refusal && error.details.fields) || {},
    ).filter(([name]) => name in form.getValues());

    for (const [name, message] of fieldMessages) {
      form.setError(name as Path<Input>, {message}, {shouldFocus: true});
    }
    if (fieldMessages.length === 0)
      form.setError('root', {message: describeError(error)});
  }

  async function submit() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit(async values => {
      try {
        await onSubmit(values);
      } catch (error) {
        showError(error);
      }
    })();
    isSubmitting.current = false;
  }

  return {...form, submit, showError};
}
