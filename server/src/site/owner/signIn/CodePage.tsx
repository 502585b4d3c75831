import {Button} from '../../components/Button';
import {CenteredLayout} from '../../components/CenteredLayout';
import {LinkButton} from '../../components/LinkButton';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {CODE_PATH, SIGN_IN_PATH} from '../../paths';

interface CodePageProps {
  email: string;
  isSignUpOpen: boolean;
  form?: FormState;
}

/** The page is the same for every address, so it does not reveal who is a member. */
export function CodePage({email, isSignUpOpen, form}: CodePageProps) {
  return (
    <CenteredLayout title="Check your email">
      <header>
        <h1>Check your email</h1>
        <p className="muted">
          A code is on its way to <strong>{email}</strong>
          {isSignUpOpen ? '.' : ', if that address may sign in here.'} It works
          for ten minutes.
        </p>
      </header>
      <Form action={CODE_PATH} state={form}>
        <input type="hidden" name="email" value={email} />
        <TextField
          name="code"
          label="Code"
          className="code-input"
          inputMode="numeric"
          autoComplete="one-time-code"
          required
          autoFocus
        />
        <Button>Sign in</Button>
      </Form>
      <p className="hint">
        <strong>No code?</strong> Look in your spam folder.
        {!isSignUpOpen &&
          ' New brands are by invitation here: codes go only to owners, managers and invited addresses. Ask whoever runs this website to invite yours.'}
      </p>
      <Form action={SIGN_IN_PATH} className="actions">
        <input type="hidden" name="email" value={email} />
        <Button variant="text">Send again</Button>
        <LinkButton variant="text" href={SIGN_IN_PATH}>
          Change address
        </LinkButton>
      </Form>
    </CenteredLayout>
  );
}
