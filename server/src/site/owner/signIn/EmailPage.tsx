import {Button} from '../../components/Button';
import {CenteredLayout} from '../../components/CenteredLayout';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {SIGN_IN_PATH, SIGN_UP_PATH} from '../../paths';

interface EmailPageProps {
  isSignUp: boolean;
  form?: FormState;
}

export function EmailPage({isSignUp, form}: EmailPageProps) {
  const title = isSignUp ? 'Set up your brand' : 'Sign in';
  return (
    <CenteredLayout title={title}>
      <header>
        <h1>{title}</h1>
        <p className="muted">
          We email you a six-digit code. There is no password to remember.
        </p>
      </header>
      <Form action={isSignUp ? SIGN_UP_PATH : SIGN_IN_PATH} state={form}>
        <TextField
          name="email"
          label="Email"
          hint="The same address signs you in to the Stampwell app."
          type="email"
          autoComplete="email"
          required
          autoFocus
        />
        <Button>Send code</Button>
      </Form>
    </CenteredLayout>
  );
}
