import type {ReactNode} from 'react';
import {generateToken} from '../../secrets';
import {Notice} from '../components/Notice';
import {
  EMPTY_FORM,
  FORM_TOKEN_FIELD,
  FormContext,
  type FormState,
} from './formState';

interface FormProps {
  /** Defaults to the page's own URL. */
  action?: string;
  /** The values and errors that the fields inside show. */
  state?: FormState;
  hasUpload?: boolean;
  className?: string;
  children: ReactNode;
}

export function Form({
  action,
  state = EMPTY_FORM,
  hasUpload,
  className = 'stack',
  children,
}: FormProps) {
  return (
    <form
      method="post"
      action={action}
      encType={hasUpload ? 'multipart/form-data' : undefined}
      className={className}>
      <input type="hidden" name={FORM_TOKEN_FIELD} value={generateToken()} />
      {state.message && <Notice tone="danger">{state.message}</Notice>}
      <FormContext value={state}>{children}</FormContext>
    </form>
  );
}
