import type {Request} from 'express';
import {createContext} from 'react';

/** The hidden field with a random value that identifies one rendering of a form. */
export const FORM_TOKEN_FIELD = 'formToken';

/** The text of a form's fields, by name. */
export type FormValues = Record<string, string>;

export interface FormState {
  values: FormValues;
  /** The message for each invalid field, by name. */
  errors?: Record<string, string>;
  /** Why the submission was refused. */
  message?: string;
}

export const EMPTY_FORM: FormState = {values: {}};

export const FormContext = createContext(EMPTY_FORM);

/** The posted fields. A repeated or nested field is dropped, because no form has one. */
export function readFormValues(request: Request): FormValues {
  return Object.fromEntries(
    Object.entries(request.body ?? {}).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}
